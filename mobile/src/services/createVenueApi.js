export function createVenueApi(client) {
  return {
    getVenue: () => client.get("/venue"),
    updateVenue: (settings) => client.patch("/venue", settings),
    getDashboard: () => client.get("/dashboard"),
  };
}
