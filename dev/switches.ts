/** A way to make a stand-in misbehave. Tests set `value`, and the dev page shows a button for each option. */
export interface Switch<Option extends string = string> {
  options: readonly Option[];
  value: Option;
}

export const switchOf = <Option extends string>(...options: [Option, ...Option[]]): Switch<Option> => ({
  options,
  value: options[0],
});
