import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export interface StoredValueOptions<Value> {
  key: string;
  /** Increment when the format changes. A value stored under another version reads as absent. */
  version: number;
  schema: z.ZodType<Value>;
}

export interface StoredValue<Value> {
  key: string;
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  /**
   * Read-modify-write. Operations on one key run in call order, so concurrent updates are not lost. Stored text that
   * reads as absent is first appended to the key `unreadable:<key>`, from which a later release can recover it.
   */
  update(transform: (current: Value | undefined) => Value): Promise<Value>;
  remove(): Promise<void>;
}

const pendingOperations = new Map<string, Promise<unknown>>();

function enqueueOperation<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
  const result = (pendingOperations.get(key) ?? Promise.resolve()).then(operation, operation);
  // The queue holds neither the result, which can be large, nor the rejection, which the caller receives.
  const settle = () => undefined;
  pendingOperations.set(key, result.then(settle, settle));
  return result;
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return undefined;
  }
}

async function appendLine(key: string, line: string): Promise<void> {
  await AsyncStorage.setItem(key, `${(await AsyncStorage.getItem(key)) ?? ''}${line}\n`);
}

/** A versioned, schema-checked value in AsyncStorage. */
export function defineStoredValue<Value>({ key, version, schema }: StoredValueOptions<Value>): StoredValue<Value> {
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });
  const backupKey = `unreadable:${key}`;
  const parseEnvelope = (text: string | null) => envelopeSchema.safeParse(parseJson(text)).data;
  const readValue = async () => parseEnvelope(await AsyncStorage.getItem(key))?.value;
  const writeValue = (value: Value) => AsyncStorage.setItem(key, JSON.stringify({ version, value }));

  return {
    key,
    read: () => enqueueOperation(key, readValue),
    write: (value) => enqueueOperation(key, () => writeValue(value)),
    update: (transform) =>
      enqueueOperation(key, async () => {
        const text = await AsyncStorage.getItem(key);
        const envelope = parseEnvelope(text);
        if (text !== null && !envelope) await appendLine(backupKey, text);
        const value = transform(envelope?.value);
        await writeValue(value);
        return value;
      }),
    remove: () => enqueueOperation(key, () => AsyncStorage.multiRemove([key, backupKey])),
  };
}
