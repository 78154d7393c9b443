import { formatCsv } from './csv';

test.each(['=1+1', '+44', '-5', '@home', '=A1\nB1'])('%j is written as text', (text) => {
  expect(formatCsv([['Remarks', (value) => value]], [text])).toBe(
    `\uFEFFRemarks\r\n"'${text}"\r\n`,
  );
});
