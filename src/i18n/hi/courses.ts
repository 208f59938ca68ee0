import type * as en from "../en/courses";

export const courses: typeof en.courses = { batchLabel: "बैच" };

export const coursesErrors: typeof en.coursesErrors = {
  notEnrolled: "इसके लिए इस बैच में आपका दाखिला चालू होना चाहिए।",
  endBeforeStart: "आखिरी तारीख शुरू की तारीख से पहले नहीं हो सकती।",
};
