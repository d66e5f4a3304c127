import { LOOPBACK_HOST, probePort } from "@dev/support/http-server";

export interface Ports {
  api: number;
  expo: number;
  shop: number;
}

/** Reads the ports from the environment and throws if one cannot be bound. */
export async function readPorts(): Promise<Ports> {
  return {
    api: await readPort("API_PORT", 8080),
    expo: await readPort("EXPO_PORT", 8081),
    shop: await readPort("SHOP_PORT", 8082),
  };
}

async function readPort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  try {
    await probePort({ port });
    // macOS binds the wildcard address even while another process holds the port on loopback.
    await probePort({ host: LOOPBACK_HOST, port });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const reason = code === "EADDRINUSE" ? "is already in use" : `cannot be bound (${code})`;
    throw new Error(`Port ${value} ${reason}. Set ${variableName} to a free port.`);
  }
  return port;
}
