import { type QueryKey, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useStores } from "@/hooks/use-stores";
import type { Product } from "@/logic/records";

export function getProductQueryKey(productId: string): QueryKey {
  return ["product", productId];
}

export function useProduct(productId: string): UseQueryResult<Product> {
  const { api } = useStores();
  return useQuery({
    queryKey: getProductQueryKey(productId),
    queryFn: ({ signal }) => api.getProduct(productId, signal),
  });
}
