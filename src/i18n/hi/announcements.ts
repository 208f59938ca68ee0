import type * as en from "../en/announcements";

export const announcements: typeof en.announcements = {
  title: "घोषणा",
  new: "नई घोषणा",
  posted: "घोषणा भेज दी गई",
  allBatches: "मेरे सभी बैच",
  kinds: { update: "अपडेट", exam: "परीक्षा", special: "विशेष आयोजन", session: "क्लास", course: "कोर्स" },
  list: {
    title: "घोषणाएँ",
    emptyTitle: "अभी कोई घोषणा नहीं",
    emptyForTeacher: "छात्रों को परीक्षा की तारीखों, विशेष क्लास और नए कोर्स के बारे में बताएँ।",
    emptyForStudent: "परीक्षा की तारीखें, विशेष क्लास और शिक्षक की सूचनाएँ यहाँ दिखेंगी।",
  },
  form: { audience: "किसे भेजें", kind: "किस बारे में है?", title: "शीर्षक", body: "संदेश", post: "घोषणा भेजें" },
  link: {
    label: "लिंक (वैकल्पिक)",
    hint: "घोषणा पर टैप करने से छात्र यहाँ पहुँचेंगे।",
    placeholder: "टेस्ट, क्लास, सामग्री या कोर्स",
    sheetTitle: "इससे क्या खुले?",
    remove: "लिंक हटाएँ",
    coursesOnly: "टेस्ट, क्लास या सामग्री जोड़ने के लिए घोषणा किसी एक बैच को भेजें।",
    types: { Test: "टेस्ट", Session: "क्लास", Material: "सामग्री", Course: "कोर्स" },
    open: { Test: "टेस्ट खोलें", Session: "क्लास खोलें", Material: "सामग्री खोलें", Course: "कोर्स देखें" },
    empty: {
      Test: "इस बैच में कोई प्रकाशित टेस्ट नहीं है",
      Session: "इस बैच में कोई आने वाली क्लास नहीं है",
      Material: "इस बैच में कोई सामग्री नहीं है",
      Course: "आपका कोई कोर्स प्रकाशित नहीं है",
    },
  },
  edit: {
    title: "घोषणा बदलें",
    hint: "छात्रों को इनबॉक्स में नया संदेश दिखेगा। दोबारा अलर्ट नहीं जाएगा।",
    saved: "घोषणा बदल दी गई",
  },
  deletion: {
    title: "यह घोषणा हटाएँ?",
    message: "यह हर छात्र के इनबॉक्स से भी हट जाएगी।",
    done: "घोषणा हटा दी गई",
  },
};
