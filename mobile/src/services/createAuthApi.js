export function createAuthApi(client) {
  return {
    signIn: (credentials) => client.post("/auth/login", credentials),
    signOut: () => client.post("/auth/logout", {}),
  };
}
