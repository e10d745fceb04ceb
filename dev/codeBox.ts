export interface SentCode {
  to: string;
  code: string;
}

/** The sign-in codes that would have been mailed. */
export function createCodeBox(onCode?: (sent: SentCode) => void) {
  const codes: SentCode[] = [];
  return {
    codes,
    add: (sent: SentCode) => {
      codes.push(sent);
      onCode?.(sent);
    },
    codeFor: (email: string) => codes.findLast(({ to }) => to === email)?.code,
  };
}

export type CodeBox = ReturnType<typeof createCodeBox>;
