import type * as en from "../en/notifications";

export const notifications: typeof en.notifications = {
  channelName: "अपडेट और रिमाइंडर",
  greeting: { morning: "सुप्रभात", afternoon: "नमस्ते", evening: "शुभ संध्या" },
  inbox: {
    title: "इनबॉक्स",
    unread: "नहीं पढ़ा",
    markAllRead: "सभी को पढ़ा हुआ मानें",
    emptyTitle: "अभी कुछ नया नहीं है",
    emptyMessage: {
      student: "घोषणाएँ, रिमाइंडर और शिक्षक के जवाब यहाँ दिखेंगे।",
      parent: "आपके बच्चे के नतीजे, छूटी क्लास और फ़ीस के रिमाइंडर यहाँ दिखेंगे।",
      teacher: "डाउट, भुगतान और अभिभावकों के संदेश यहाँ दिखेंगे।",
    },
  },
  permission: {
    ask: "इस फ़ोन पर रिमाइंडर और अपडेट पाएँ।",
    allow: "चालू करें",
    denied: "नोटिफ़िकेशन बंद हैं। अपडेट इनबॉक्स में आते रहेंगे।",
    settings: "सेटिंग",
  },
  settings: {
    title: "नोटिफ़िकेशन सेटिंग",
    heading: "नोटिफ़िकेशन",
    intro: "चुनें कि फ़ोन पर किन बातों का अलर्ट आए। इनबॉक्स में सब कुछ आता रहेगा।",
    remindersOnly: "चुनें कि यह फ़ोन कौन-से रिमाइंडर दे। बाकी सभी अपडेट इनबॉक्स में आएँगे।",
    exactAlarms: "रिमाइंडर समय पर पाएँ",
    exactAlarmsHint: "Tarang को अलार्म की अनुमति दें, नहीं तो एक घंटे तक की देरी हो सकती है।",
    inboxOnlyTitle: "अपडेट आपके इनबॉक्स में आते हैं",
    inboxOnlyMessage: "फ़ोन अलर्ट अभी उपलब्ध नहीं हैं। नया देखने के लिए होम पर घंटी दबाएँ।",
  },
  categories: {
    announcements: { title: "घोषणाएँ", hint: "परीक्षा की तारीखें, विशेष क्लास और नए कोर्स" },
    classes: { title: "क्लास", hint: "रिमाइंडर, समय में बदलाव और अनुपस्थिति" },
    tests: { title: "टेस्ट", hint: "खुलना, बंद होना और नतीजे" },
    assignments: { title: "असाइनमेंट", hint: "नया काम, जमा किया काम और अंक" },
    material: { title: "अध्ययन सामग्री", hint: "नए नोट्स और वर्कशीट" },
    doubts: { title: "डाउट", hint: "सवाल और जवाब" },
    fees: { title: "फ़ीस", hint: "आख़िरी तारीख, भुगतान और रसीदें" },
    chat: { title: "चैट", hint: "नए संदेश" },
    account: { title: "खाता", hint: "आपके खाते और पहुँच में बदलाव" },
  },
  reminders: {
    classStart: "क्लास 15 मिनट में, {{time}} पर शुरू होगी।",
    testOpen: "टेस्ट अब खुल गया है।",
    testClose: "टेस्ट {{time}} पर बंद होगा।",
    assignmentDue: "असाइनमेंट कल {{time}} तक जमा करना है।",
  },
};
