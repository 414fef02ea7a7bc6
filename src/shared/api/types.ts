import type { components, operations } from './generated/schema';

/** A named schema of the OpenAPI file: `Schema<'Stop'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : never;
type Responses<Id extends keyof operations> = operations[Id]['responses'];

/** The JSON body of an operation's successful response: `ResponseBody<'listStops'>`. */
export type ResponseBody<Id extends keyof operations> = JsonContent<
  Responses<Id>[keyof Responses<Id> & (200 | 201 | 202)]
>;

export type QueryParameters<Id extends keyof operations> = NonNullable<operations[Id]['parameters']['query']>;
