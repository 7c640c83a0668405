export const COMPRESSION_METHODS = { store: 0, deflate: 8, deflate64: 9 } as const;

/** The fixed part of a local file header. The entry's name, its extra field and its data follow it. */
export const LOCAL_HEADER = { byteCount: 30, nameLengthOffset: 26, extraLengthOffset: 28 } as const;

/** The archive comment by which an import recognises the app's own export. */
export const EXPORT_COMMENT = 'Exported by Howdah';
