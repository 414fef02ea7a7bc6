import { DefaultDeserializer } from 'node:v8';

declare module 'v8' {
  /** Node documents this method for subclasses, but its type definitions leave it out. */
  interface DefaultDeserializer {
    _readHostObject(): NodeJS.TypedArray;
  }
}

class CopyingDeserializer extends DefaultDeserializer {
  override _readHostObject(): NodeJS.TypedArray {
    const array = super._readHostObject();
    return array.byteLength === array.buffer.byteLength ? array : array.slice();
  }
}

/**
 * Like `v8.deserialize`, except that no typed array is a view on `content`. One such view would keep all of `content`
 * in memory, beside the objects and unaligned arrays that were copied out of it.
 */
export function deserializePart(content: Buffer): unknown {
  const deserializer = new CopyingDeserializer(content);
  deserializer.readHeader();
  return deserializer.readValue();
}
