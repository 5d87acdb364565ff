/** Phones decode barcodes themselves, so there is nothing to load. */
export const loadDecoder = async () => {};
