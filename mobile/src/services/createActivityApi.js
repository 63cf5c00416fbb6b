export function createActivityApi(client) {
  return {
    listEntries: (params) => client.get("/activity", { params }),
    listCorrections: (params) => client.get("/activity/corrections", { params }),
  };
}
