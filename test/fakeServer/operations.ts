import type * as sdk from '@/api/generated/sdk.gen';

import openApi from '../../server/openapi.json';

type Sdk = typeof sdk;
type Input<Name extends OperationName> = NonNullable<Parameters<Sdk[Name]>[0]>;
type Output<Name extends OperationName> = Extract<
  Awaited<ReturnType<Sdk[Name]>>,
  {data: unknown; error?: undefined; status: number}
>['data'];

export type OperationName = keyof Sdk;

export interface FakeRequest<Name extends OperationName = OperationName> {
  operation: Name;
  path: NonNullable<Input<Name>['path']>;
  query: NonNullable<Input<Name>['query']>;
  body: NonNullable<Input<Name>['body']>;
  accessToken: string | null;
}

export type Handler<Name extends OperationName> = (
  request: FakeRequest<Name>,
) => Output<Name> | Promise<Output<Name>>;

/** A route that is added to the API fails the type check until it has a handler. */
export type Handlers = {[Name in OperationName]: Handler<Name>};

interface OpenApiOperation {
  operationId: string;
  responses: object;
}

const OPEN_API_PATHS: Record<
  string,
  Record<string, OpenApiOperation>
> = openApi.paths;

export const ROUTES = Object.entries(OPEN_API_PATHS).flatMap(
  ([template, operations]) =>
    Object.entries(operations).map(([method, {operationId, responses}]) => ({
      operation: operationId as OperationName,
      method,
      pattern: new RegExp(
        `^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
      ),
      successStatus: Math.min(
        ...Object.keys(responses).map(Number).filter(Boolean),
      ),
    })),
);

export function matchRoute(method: string, pathname: string) {
  const route = ROUTES.find(
    candidate =>
      candidate.method === method && candidate.pattern.test(pathname),
  );
  if (route === undefined) {
    throw new Error(`openapi.json has no route ${method} ${pathname}`);
  }
  return {...route, path: {...route.pattern.exec(pathname)?.groups}};
}
