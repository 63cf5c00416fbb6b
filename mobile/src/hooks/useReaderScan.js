import { useEffect, useState } from "react";
import { useAdapters } from "./useAdapters.js";

/** Scans for Bluetooth readers while the component is mounted, until an error occurs. */
export function useReaderScan() {
  const { cardReader } = useAdapters();
  const [readers, setReaders] = useState([]);
  const [errorCode, setErrorCode] = useState(null);

  useEffect(() => {
    if (errorCode) return undefined;
    function addReader(reader) {
      setReaders((current) =>
        current.some(({ id }) => id === reader.id) ? current : [...current, reader],
      );
    }
    return cardReader.scanForReaders({ onReader: addReader, onError: setErrorCode });
  }, [cardReader, errorCode]);

  return { readers, errorCode, restartScan: () => setErrorCode(null) };
}
