import { formatUpiLink, upiIdSchema, upiReferenceSchema } from "./upi";

test("a link carries the payee, the amount in rupees and an encoded note", () => {
  const account = {
    id: "teacher1",
    teacherId: "teacher1",
    teacherName: "Meera Iyer",
    upiId: "meera@okbank",
  };

  expect(formatUpiLink(account, 149950, "Optics&am=1")).toBe(
    "upi://pay?pa=meera@okbank&pn=Meera%20Iyer&am=1499.50&cu=INR&tn=Optics%26am%3D1",
  );
});

test("a UPI id ignores case and surrounding spaces", () => {
  expect(upiIdSchema.parse(" Meera.Iyer@OKBank ")).toBe("meera.iyer@okbank");
});

test.each(["meera", "meera@gmail.com", "meera@bank&am=1"])("%s is no UPI id", (text) => {
  expect(upiIdSchema.safeParse(text).success).toBe(false);
});

test("a pasted reference may contain spaces", () => {
  expect(upiReferenceSchema.parse("7010 4829 1736")).toBe("701048291736");
});
