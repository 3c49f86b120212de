/** A mailer that keeps its messages in `messages`. While `failure` is set, `send` rejects with it. */
export function createFakeMailer() {
  const mailer = {
    messages: [],
    failure: null,
    async send(message) {
      if (mailer.failure) throw mailer.failure;
      mailer.messages.push(message);
    },
    async close() {},
  };
  return mailer;
}
