import { closeServer, LOOPBACK_HOST, startListening } from "@dev/support/http-server";
import { afterAll, beforeAll, expect, it } from "vitest";
import { createShopServer } from "./shop-server";

const server = createShopServer();
let shopUrl: string;
beforeAll(async () => {
  shopUrl = `http://${LOOPBACK_HOST}:${await startListening(server)}`;
});
afterAll(() => closeServer(server));

function placeOrder(address: string) {
  return fetch(`${shopUrl}/checkout/daypack-18-litres`, {
    method: "POST",
    body: new URLSearchParams({ address }),
  });
}

it("shows the product's price at checkout", async () => {
  const response = await fetch(`${shopUrl}/checkout/daypack-18-litres`);

  expect(await response.text()).toContain("€44.90");
});

it("confirms an order with its address as text", async () => {
  const response = await placeOrder("Anna <Berger>");

  expect(await response.text()).toContain("Anna &#60;Berger&#62;");
});

it("asks for the address when it is blank", async () => {
  const response = await placeOrder(" ");

  expect(await response.text()).toContain("Enter a delivery address.");
});

it("returns 404 for an unknown product", async () => {
  const response = await fetch(`${shopUrl}/checkout/unknown`);

  expect(response.status).toBe(404);
});
