import type { RecordingsErrorCode } from "@tarang/domain/recordings";

export const recordings = {
  title: "Recording",
  play: "Play",
  pause: "Pause",
  position: "Position in the recording",
  skipBack: "Back {{seconds}} seconds",
  skipForward: "Forward {{seconds}} seconds",
  seconds: "{{seconds}} s",
  speed: "Speed",
  fullScreen: "Full screen",
  exitFullScreen: "Exit full screen",
  showControls: "Show controls",
  hideControls: "Hide controls",
  audioOnly: "Listen only",
  audioOnlyHint: "Keeps playing with the screen off",
  listening: "You can lock your phone and keep listening.",
  resumeTitle: "Your place is saved",
  resumeHint: "Continue from here on any of your phones",
  failed: "This recording won't play. Check your connection, or tell your teacher.",
  failedForTeacher: "This recording won't play. Check that the link opens a video file or stream.",
  empty: {
    title: "No recording yet",
    student: "It will appear here as soon as it's ready.",
    teacher: "Add a link to a video of this class, and your students can watch it any time.",
    notEnded: "A recording can be added once the class has ended.",
  },
  link: {
    add: "Add a recording link",
    replace: "Replace with a link",
    replaceHint: "Students will see the new video instead",
    title: "Recording link",
    label: "Link to the video",
    hint: "A direct https link to a video file (.mp4) or stream (.m3u8). A YouTube or Drive page won't play here.",
    save: "Save link",
    saved: "Recording saved",
  },
  remove: {
    action: "Remove recording",
    title: "Remove this recording?",
    message: "Students won't be able to watch it any more. You can add a link later.",
  },
};

export const recordingsErrors: Record<RecordingsErrorCode, string> = {
  invalidRecordingLink: "Enter a full link that starts with https://",
  classNotEnded: "A recording can be added once the class has ended.",
  noRecording: "This class has no recording.",
};
