import { formatMoney, LOCALES, type Language } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import type { FeeDue, Payment, Receipt } from "@tarang/domain/fees";
import type { NoticeText } from "@tarang/domain/notifications";
import { DateTime } from "luxon";

export type RosterChange = "added" | "removed" | "moved";

function formatDate(date: string, language: Language): string {
  return DateTime.fromISO(date).setLocale(LOCALES[language]).toFormat("d MMM");
}

function formatSubject({
  studentName,
  batchName,
}: Pick<FeeDue, "studentName" | "batchName">): string {
  return [studentName, batchName].filter(Boolean).join(" · ");
}

export function describeDue(due: FeeDue, isOverdue: boolean): NoticeText {
  const amount = formatMoney(due.amountMinor);
  const body = formatSubject(due);
  const en = formatDate(due.dueDate, "en");
  const hi = formatDate(due.dueDate, "hi");
  return {
    en: {
      title: isOverdue ? `${amount} fee is overdue since ${en}` : `${amount} fee is due by ${en}`,
      body,
    },
    hi: {
      title: isOverdue ? `${amount} फ़ीस ${hi} से बकाया है` : `${amount} फ़ीस ${hi} तक जमा करनी है`,
      body,
    },
  };
}

export function describeReceipt(receipt: Receipt): NoticeText {
  const amount = formatMoney(receipt.amountMinor);
  const subject = formatSubject(receipt);
  if (receipt.cancelledAt) {
    return {
      en: {
        title: `Receipt for ${amount} cancelled`,
        body: `${subject}. The teacher marked this fee as unpaid.`,
      },
      hi: {
        title: `${amount} की रसीद रद्द हुई`,
        body: `${subject}। शिक्षक ने इस फ़ीस को बकाया किया है।`,
      },
    };
  }
  return {
    en: { title: `${amount} received`, body: `${subject}. Your receipt is ready.` },
    hi: { title: `${amount} मिल गए`, body: `${subject}। आपकी रसीद तैयार है।` },
  };
}

export function describeClaim(payment: Payment): NoticeText {
  const amount = formatMoney(payment.amountMinor);
  const body = formatSubject(payment);
  return {
    en: { title: `Confirm a UPI payment of ${amount}`, body },
    hi: { title: `${amount} के UPI भुगतान की पुष्टि करें`, body },
  };
}

export function describeRefund(payment: Payment): NoticeText {
  const amount = formatMoney(payment.amountMinor);
  const subject = formatSubject(payment);
  return {
    en: {
      title: `${amount} needs to be refunded`,
      body: `${subject}. The fee had already been settled, changed or cancelled.`,
    },
    hi: {
      title: `${amount} लौटाए जाने हैं`,
      body: `${subject}। फ़ीस पहले ही जमा, बदली या रद्द हो चुकी थी।`,
    },
  };
}

export function describeFailure(payment: Payment): NoticeText {
  const amount = formatMoney(payment.amountMinor);
  const subject = formatSubject(payment);
  if (payment.method === "upi") {
    return {
      en: {
        title: `The teacher couldn't find your UPI payment of ${amount}`,
        body: `${subject}. Check the reference and send it again.`,
      },
      hi: {
        title: `शिक्षक को आपका ${amount} का UPI भुगतान नहीं मिला`,
        body: `${subject}। रेफ़रेंस जाँचकर दोबारा भेजें।`,
      },
    };
  }
  return {
    en: {
      title: `Your payment of ${amount} didn't go through`,
      body: `${subject}. Please try again.`,
    },
    hi: { title: `आपका ${amount} का भुगतान नहीं हो पाया`, body: `${subject}। कृपया दोबारा कोशिश करें।` },
  };
}

export function describeRosterChange(
  change: RosterChange,
  { name, courseTitle }: Batch,
): NoticeText {
  const titles = {
    added: { en: `You've been added to ${name}`, hi: `आपको ${name} में जोड़ा गया है` },
    removed: { en: `You've been removed from ${name}`, hi: `आपको ${name} से हटाया गया है` },
    moved: { en: `You've been moved to ${name}`, hi: `आपका बैच अब ${name} है` },
  }[change];
  return {
    en: { title: titles.en, body: courseTitle },
    hi: { title: titles.hi, body: courseTitle },
  };
}

export function describeBatchStart({ name, courseTitle, startDate }: Batch): NoticeText {
  return {
    en: { title: `${name} starts on ${formatDate(startDate, "en")}`, body: courseTitle },
    hi: { title: `${name} ${formatDate(startDate, "hi")} से शुरू हो रहा है`, body: courseTitle },
  };
}
