import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** SHA-256 in base64url: how secrets are stored, and also PKCE's S256 transform. */
export const digest = (text) => hash('sha256', text, 'base64url');
