import type * as en from "../en/auth";

export const auth: typeof en.auth = {
  signIn: {
    title: "फ़िज़िक्स, अपने शिक्षक के साथ",
    subtitle: "लाइव क्लास, टेस्ट और आपके डाउट के तुरंत जवाब, सब Tarang में।",
    otherLanguage: "English",
    getCode: "कोड पाएँ",
    privacy: "कोई विज्ञापन नहीं। सहपाठी आपका नंबर नहीं देखते।",
  },
  contact: {
    phone: { tab: "फ़ोन", label: "मोबाइल नंबर", hint: "हम SMS से छह अंकों का कोड भेजेंगे।" },
    email: { tab: "ई-मेल", label: "ई-मेल पता", hint: "हम ई-मेल से छह अंकों का कोड भेजेंगे।" },
  },
  removeContact: "{{contact}} हटाएँ",
  code: {
    title: "अपना कोड डालें",
    label: "छह अंकों का कोड",
    sentTo: "हमने {{contact}} पर छह अंक भेजे हैं।",
    verify: "पुष्टि करें",
    resend: "नया कोड भेजें",
    resendIn: "नया कोड {{time}} बाद माँग सकते हैं",
    resent: "नया कोड भेज दिया गया है।",
  },
  signUp: {
    title: "Tarang में आपका स्वागत है",
    invited: "आपको पढ़ाने के लिए आमंत्रित किया गया है। आपका खाता शिक्षक का होगा।",
    nameLabel: "आपका पूरा नाम",
    roleLabel: "मैं हूँ",
    roleHint: "इसे बाद में बदला नहीं जा सकता। शिक्षक आमंत्रण से जुड़ते हैं।",
    student: "क्लास लें, टेस्ट दें, डाउट पूछें",
    parent: "अपने बच्चे की प्रगति देखें और फ़ीस भरें",
  },
};

export const authErrors: typeof en.authErrors = {
  invalidPhone: "10 अंकों का भारतीय मोबाइल नंबर डालें।",
  invalidEmail: "ई-मेल पता डालें, जैसे name@example.com।",
  invalidContact: "10 अंकों का मोबाइल नंबर या ई-मेल पता डालें।",
  invalidCodeFormat: "कोड छह अंकों का होता है।",
  wrongCode: "यह कोड सही नहीं है। जाँचकर फिर डालें।",
  codeExpired: "इस कोड का समय खत्म हो गया है या यह इस्तेमाल हो चुका है। नया कोड माँगें।",
  tooManyGuesses: "बहुत बार गलत कोड डाला गया। नया कोड माँगें।",
  smsUnavailable: "SMS उपलब्ध नहीं है। कृपया ई-मेल पता इस्तेमाल करें।",
  codeNotSent: "कोड भेजा नहीं जा सका। कृपया फिर कोशिश करें।",
  contactInUse: "यह नंबर या पता किसी दूसरे Tarang खाते में इस्तेमाल हो रहा है।",
  notInvited: "शिक्षक आमंत्रण से जुड़ते हैं। किसी शिक्षक से आमंत्रण माँगें।",
};
