export function createDeviceApi(client) {
  return {
    listDevices: () => client.get("/devices"),
    bindDevice: ({ deviceId, ...binding }) => client.put(`/devices/${deviceId}`, binding),
    revokeDevice: (deviceId) => client.delete(`/devices/${deviceId}`),
  };
}
