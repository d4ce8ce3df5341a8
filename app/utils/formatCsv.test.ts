import { formatCsv, formatCsvRow } from "./formatCsv";

describe("formatCsvRow", () => {
  it.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "=1\n+2"])("writes %j as text (R2)", (text) => {
    expect(formatCsvRow([text])).toBe(`"'${text}"\r\n`);
  });

  it("keeps a negative number a number", () => {
    expect(formatCsvRow([-64.78, -63])).toBe("-64.78,-63\r\n");
  });

  it("writes undefined as an empty cell", () => {
    expect(formatCsvRow(["a", undefined, 0])).toBe("a,,0\r\n");
  });
});

describe("formatCsv", () => {
  it("writes the header row when there are no items", () => {
    expect(formatCsv([], { name: () => "", count: () => 0 })).toBe("name,count\r\n");
  });
});
