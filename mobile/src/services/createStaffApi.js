export function createStaffApi(client) {
  return {
    listStaff: () => client.get("/staff"),
    createStaffMember: (staffMember) => client.post("/staff", staffMember),
    updateStaffMember: (staffId, changes) => client.patch(`/staff/${staffId}`, changes),
  };
}
