/** Gives what `willChoose` queued, and otherwise acts as a user who backs out. Keeps what is `shared` and `printed`. */
export const createLocalDocuments = ({ files }) => {
  const answers = [];
  const shared = [];
  const printed = [];

  return {
    choose: async () => answers.shift() ?? null,
    share: async (path) => void shared.push({ name: path.split("/").pop(), bytes: await files.read(path) }),
    print: async (page) => void printed.push(page),
    shared,
    printed,
    /** `content` is bytes or text. `size` can claim another length. */
    willChoose: (name, content, { size } = {}) => {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      const file = {
        name,
        size: size ?? bytes.length,
        isClosed: false,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => void (file.isClosed = true),
      };
      answers.push(file);
      return file;
    },
  };
};
