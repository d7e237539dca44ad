// The part of saxen's API that the workbook reader uses. The package ships no types.
declare module 'saxen' {
  export type Attributes = Record<string, string | undefined>;

  export function decode(text: string): string;

  export class Parser {
    on(event: 'openTag', listener: (name: string, getAttributes: () => Attributes) => void): this;
    on(event: 'closeTag' | 'text', listener: (nameOrText: string) => void): this;
    write(xml: string): this;
    end(): void;
  }
}
