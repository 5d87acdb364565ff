import axios from "axios";

const TIMEOUT_MS = 8000;

export const createHttp = () => axios.create({ timeout: TIMEOUT_MS });
