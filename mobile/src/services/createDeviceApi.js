export function createDeviceApi(client) {
  return {
    listDevices: () => client.get("/devices"),
    bindDevice: ({ deviceId, ...binding }) => client.put(`/devices/${deviceId}`, binding),
    updateDevice: (deviceId, changes) => client.patch(`/devices/${deviceId}`, changes),
    signOutDevice: (deviceId) => client.post(`/devices/${deviceId}/logout`, {}),
    revokeDevice: (deviceId) => client.delete(`/devices/${deviceId}`),
  };
}
