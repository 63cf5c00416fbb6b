import { create as createContentDisposition } from "content-disposition";

/** A failure of `stream` resets the connection, so a client cannot take a part for the whole file. */
export function sendFile(reply, { fileName, mediaType, stream }) {
  // After the headers are sent, a failure does not reach the error handler.
  stream.on("error", (error) => reply.log.error({ err: error }, "File stream failed"));
  return reply
    .type(mediaType)
    .header("Content-Disposition", createContentDisposition(fileName))
    .send(stream);
}
