export const createLocalDocuments = () => ({});
