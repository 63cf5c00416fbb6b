import { READ_CONFIG } from "../lib/createApiClient.js";

export function createAuthApi(client) {
  return {
    signIn: (credentials) => client.post("/auth/login", credentials, READ_CONFIG),
    changePassword: (passwords) => client.post("/auth/password", passwords),
    signOut: () => client.post("/auth/logout", {}),
  };
}
