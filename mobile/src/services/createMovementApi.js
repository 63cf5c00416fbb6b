import { RequestError } from "../lib/errors.js";

export function createMovementApi(client) {
  return {
    async postOperation(operation) {
      const response = await client.post("/movements", operation);
      // Only a response that names the operation proves that it was booked.
      if (response?.movement?.id !== operation.id) {
        throw new RequestError("no_connection", { isResultUnknown: true });
      }
      return response;
    },
    listMovements: (params) => client.get("/movements", { params }),
    getMovement: (movementId) => client.get(`/movements/${movementId}`),
    acceptMovement: (movementId) => client.post(`/movements/${movementId}/accept`, {}),
    listReviewGroups: () => client.get("/review-groups"),
    acceptReviewGroup: (group) => client.post("/review-groups/accept", group),
  };
}
