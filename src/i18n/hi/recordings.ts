import type * as en from "../en/recordings";

export const recordings: typeof en.recordings = {
  title: "रिकॉर्डिंग",
  play: "चलाएँ",
  pause: "रोकें",
  position: "रिकॉर्डिंग में जगह",
  skipBack: "{{seconds}} सेकंड पीछे",
  skipForward: "{{seconds}} सेकंड आगे",
  seconds: "{{seconds}} से.",
  speed: "स्पीड",
  fullScreen: "फ़ुल स्क्रीन",
  exitFullScreen: "फ़ुल स्क्रीन बंद करें",
  showControls: "कंट्रोल दिखाएँ",
  hideControls: "कंट्रोल छिपाएँ",
  audioOnly: "सिर्फ़ सुनें",
  audioOnlyHint: "स्क्रीन बंद होने पर भी चलता रहेगा",
  listening: "आप फ़ोन लॉक करके भी सुन सकते हैं।",
  resumeTitle: "आपकी जगह सेव रहती है",
  resumeHint: "अपने किसी भी फ़ोन पर यहीं से आगे देखें",
  failed: "यह रिकॉर्डिंग नहीं चल रही। अपना इंटरनेट जाँचें या टीचर को बताएँ।",
  failedForTeacher: "यह रिकॉर्डिंग नहीं चल रही। जाँचें कि लिंक से वीडियो फ़ाइल या स्ट्रीम खुलती है।",
  empty: {
    title: "अभी रिकॉर्डिंग नहीं है",
    student: "तैयार होते ही यह यहाँ दिखेगी।",
    teacher: "इस क्लास के वीडियो का लिंक जोड़ें, ताकि छात्र इसे कभी भी देख सकें।",
    notEnded: "क्लास खत्म होने के बाद ही रिकॉर्डिंग जोड़ी जा सकती है।",
  },
  link: {
    add: "रिकॉर्डिंग का लिंक जोड़ें",
    replace: "लिंक से बदलें",
    replaceHint: "छात्रों को इसकी जगह नया वीडियो दिखेगा",
    title: "रिकॉर्डिंग का लिंक",
    label: "वीडियो का लिंक",
    hint: "वीडियो फ़ाइल (.mp4) या स्ट्रीम (.m3u8) का सीधा https लिंक। YouTube या Drive का पेज यहाँ नहीं चलेगा।",
    save: "लिंक सेव करें",
    saved: "रिकॉर्डिंग सेव हो गई",
  },
  remove: {
    action: "रिकॉर्डिंग हटाएँ",
    title: "यह रिकॉर्डिंग हटाएँ?",
    message: "छात्र इसे फिर नहीं देख पाएँगे। आप बाद में लिंक जोड़ सकते हैं।",
  },
};

export const recordingsErrors: typeof en.recordingsErrors = {
  invalidRecordingLink: "https:// से शुरू होने वाला पूरा लिंक डालें",
  classNotEnded: "क्लास खत्म होने के बाद ही रिकॉर्डिंग जोड़ी जा सकती है।",
  noRecording: "इस क्लास की कोई रिकॉर्डिंग नहीं है।",
};
