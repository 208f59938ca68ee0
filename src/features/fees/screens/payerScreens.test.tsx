import { parentLinks } from "@tarang/domain/auth";
import { batches, courses, enrollments } from "@tarang/domain/courses";
import { feeDues, feePlans, receipts, upiAccounts } from "@tarang/domain/fees";
import { act, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import {
  BATCH,
  buildEnrollment,
  buildParentLink,
  COURSE,
  PARENT,
  STUDENT,
} from "../../../../tests/support/factories";
import {
  buildDue,
  buildReceipt,
  getDateInDays,
  UPI_ACCOUNT,
} from "../../../../tests/support/fees/factories";
import { DueBanner } from "../components/DueBanner";
import { EnrollScreen } from "./EnrollScreen";
import { FeesScreen } from "./FeesScreen";
import { PayByUpiScreen } from "./PayByUpiScreen";
import { PayDueScreen } from "./PayDueScreen";
import { ReceiptScreen } from "./ReceiptScreen";

describe("Enroll", () => {
  const renderEnroll = (documents, callables = {}) =>
    renderScreen(EnrollScreen, {
      params: { batchId: BATCH.id },
      documents: [[batches, BATCH], [courses, COURSE], ...documents],
      callables,
    });

  test("leads to paying the first due", async () => {
    const { onNavigate } = await renderEnroll([], { enroll: () => ({ feeDueId: "due1" }) });

    await pressButton("Enroll and pay ₹2,000");

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith({ name: "PayDue", params: { feeDueId: "due1" } }),
    );
  });

  test.each([
    ["a free batch", [[feePlans, { id: BATCH.id, instalments: [] }]], "Join for free"],
    ["an active enrollment", [[enrollments, buildEnrollment()]], "Go to batch"],
    [
      "a pending enrollment",
      [
        [enrollments, buildEnrollment(STUDENT, { status: "pending_payment" })],
        [feeDues, buildDue({ amountMinor: 150000 })],
      ],
      "Pay ₹1,500",
    ],
  ])("offers the right action for %s", async (_description, documents, name) => {
    await renderEnroll(documents);

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });
});

describe("Pay fee", () => {
  const options = {
    params: { feeDueId: "due1" },
    documents: [
      [feeDues, buildDue()],
      [upiAccounts, UPI_ACCOUNT],
    ],
  };

  test("without a gateway offers only UPI and cash", async () => {
    await renderScreen(PayDueScreen, {
      ...options,
      callables: { getCapabilities: () => ({ hasPaymentGateway: false }) },
    });

    expect(await screen.findByRole("radio", { name: /^UPI to your teacher/ })).toBeChecked();
    expect(screen.queryByRole("radio", { name: /^Pay online/ })).toBeNull();
  });

  test("tells a payer whose money needs a refund", async () => {
    const callables = {
      createOrder: () => ({ paymentId: "payment1", checkoutUrl: "https://pay.test/1" }),
      verifyPayment: () => ({ status: "paid", refundStatus: "needed" }),
    };
    await renderScreen(PayDueScreen, { ...options, callables });

    await pressButton("Pay ₹2,000");

    expect(await screen.findByText(/asked to refund your payment/)).toBeOnTheScreen();
  });

  test("by UPI opens the payer's app with the due's amount", async () => {
    const { services } = await renderScreen(PayByUpiScreen, options);

    await pressButton("Open a UPI app");

    await waitFor(() =>
      expect(services.links.openUrl).toHaveBeenCalledWith(
        expect.stringMatching(/^upi:.*&am=2000&/),
      ),
    );
  });

  test("by UPI explains a phone without a UPI app", async () => {
    const links = { openUrl: jest.fn().mockRejectedValue(new Error("No activity found")) };
    await renderScreen(PayByUpiScreen, { ...options, services: { links } });

    await pressButton("Open a UPI app");

    expect(await screen.findByText(/No UPI app opened/)).toBeOnTheScreen();
  });
});

describe("the due banner", () => {
  const buildLaterDue = (days) => buildDue({ instalmentNumber: 2, dueDate: getDateInDays(days) });
  const renderBanner = (days) =>
    renderScreen(() => <DueBanner studentId={STUDENT.id} />, {
      documents: [[feeDues, buildLaterDue(days)]],
    });

  test("shows an overdue instalment", async () => {
    await renderBanner(-1);

    expect(await screen.findByText(/₹2,000 overdue since/)).toBeOnTheScreen();
  });

  test("goes away when the instalment is moved a month off", async () => {
    const { database } = await renderBanner(-1);
    await screen.findByText(/₹2,000/);

    act(() => database.save(feeDues, buildLaterDue(30)));

    await waitFor(() => expect(screen.queryAllByText(/₹2,000/).length).toBe(0));
  });
});

test("a receipt is shared as a PDF named by its number", async () => {
  const receipt = buildReceipt();
  const { services } = await renderScreen(ReceiptScreen, {
    params: { receiptId: receipt.id },
    documents: [[receipts, receipt]],
  });

  await pressButton("Share as PDF");

  await waitFor(() =>
    expect(services.sharing.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: `${receipt.id}.pdf` }),
    ),
  );
});

test("a parent sees whose fees these are when nothing is owed", async () => {
  await renderScreen(FeesScreen, {
    user: PARENT,
    params: { studentId: STUDENT.id },
    documents: [[parentLinks, buildParentLink()]],
  });

  expect(await screen.findByText(STUDENT.name)).toBeOnTheScreen();
});
