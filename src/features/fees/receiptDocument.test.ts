import { buildReceipt } from "../../../tests/support/fees/factories";
import { renderReceiptHtml } from "./receiptDocument";

test("the PDF escapes markup in a name", () => {
  expect(renderReceiptHtml(buildReceipt({ studentName: "<b>Ananya" }))).toContain(
    "&lt;b&gt;Ananya",
  );
});

test("the PDF shows the receipt's number and amount", () => {
  expect(renderReceiptHtml(buildReceipt())).toMatch(/T270110-7KQ2M9X.*₹2,000/s);
});
