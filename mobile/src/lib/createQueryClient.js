import { QueryClient } from "@tanstack/react-query";

export function createQueryClient() {
  // Responses define whether the app is online, so react-query never pauses a request.
  const options = { networkMode: "always", retry: false };
  return new QueryClient({
    defaultOptions: { queries: options, mutations: { ...options, gcTime: 0 } },
  });
}
