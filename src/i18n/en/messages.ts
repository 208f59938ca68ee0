export const messages = {
  send: "Send",
  sending: "Sending…",
  waitingForConnection: "Sends when you're online",
  sentAt: "Sent at {{time}}",
  notSent: "Not sent. {{reason}}",
  photo: "Photo {{number}}",
  drawing: {
    title: "Draw on photo",
    canvas: "Photo to draw on",
    hint: "Draw with one finger. Zoom and move with two.",
    pen: "Pen colour",
    colors: { red: "Red", blue: "Blue", green: "Green", black: "Black" },
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    discardQuestion: "Discard your drawing?",
  },
};
