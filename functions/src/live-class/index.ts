import {
  admitHandContract,
  classChatStates,
  classMessages,
  closePollContract,
  deleteClassMessageContract,
  getCallCredentialsContract,
  handRaises,
  lowerAllHandsContract,
  muteAllContract,
  openPollContract,
  pollVotes,
  setClassChatOpenContract,
  silenceStudentContract,
} from "@tarang/domain/live-class";
import { defineCallable, defineUserData, type Feature } from "../core";
import { getCallCredentials } from "./access";
import {
  deleteClassMessage,
  hideDeletedParticipant,
  setClassChatOpen,
  silenceStudent,
} from "./chat";
import { admitHand, closeEndedCall, followSpeakerChange, lowerAllHands, muteAll } from "./hands";
import { closePoll, openPoll } from "./polls";
import { removeFormerStudent } from "./removal";
import { refreshOpenRooms } from "./rooms";

const OWN_DATA = { isExported: true, onPurge: "delete" } as const;

export const liveClassFeature: Feature = {
  callables: [
    defineCallable(getCallCredentialsContract, getCallCredentials),
    defineCallable(admitHandContract, admitHand),
    defineCallable(muteAllContract, muteAll),
    defineCallable(lowerAllHandsContract, lowerAllHands),
    defineCallable(setClassChatOpenContract, setClassChatOpen),
    defineCallable(deleteClassMessageContract, deleteClassMessage),
    defineCallable(silenceStudentContract, silenceStudent),
    defineCallable(openPollContract, openPoll),
    defineCallable(closePollContract, closePoll),
  ],
  triggers: [followSpeakerChange, closeEndedCall, hideDeletedParticipant, removeFormerStudent],
  jobs: { refreshOpenRooms },
  userData: [
    defineUserData({
      collection: handRaises,
      idField: "studentId",
      nameField: "studentName",
      ...OWN_DATA,
    }),
    defineUserData({
      collection: classMessages,
      idField: "authorId",
      nameField: "authorName",
      ...OWN_DATA,
    }),
    defineUserData({ collection: classChatStates, idField: "studentId", ...OWN_DATA }),
    defineUserData({ collection: pollVotes, idField: "studentId", ...OWN_DATA }),
  ],
};
