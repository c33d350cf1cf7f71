// `crypto.randomUUID` is missing on plain HTTP, which is how a phone reaches the demo on a LAN.
export { v4 as newId } from 'uuid';
