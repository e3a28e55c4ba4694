const BYTES_PER_MEGABYTE = 1_000_000;
const MEGABYTES_PER_GIGABYTE = 1000;

/** '1 MB', '640 MB', '2.3 GB' */
export const formatByteCount = (byteCount) => {
  const megabyteCount = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabyteCount < MEGABYTES_PER_GIGABYTE
    ? `${megabyteCount} MB`
    : `${(megabyteCount / MEGABYTES_PER_GIGABYTE).toFixed(1)} GB`;
};
