import type * as generatedApi from './generated';

type GeneratedApi = typeof generatedApi;

export type OperationName = {
  [Name in keyof GeneratedApi]: GeneratedApi[Name] extends (...args: never[]) => Promise<unknown>
    ? Name
    : never;
}[keyof GeneratedApi];

/** The path parameters, body and query of an operation: every argument before `RequestOptions`. */
export type OperationArguments<Name extends OperationName> =
  Required<Parameters<GeneratedApi[Name]>> extends [...infer Args, unknown] ? Args : never;

export type OperationResult<Name extends OperationName> = Awaited<ReturnType<GeneratedApi[Name]>>;
