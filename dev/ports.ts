const BASE_PORTS = {
  server: 8000,
  preview: 8150,
  smtp: 8300,
  mail: 8450,
  issuer: 8600,
};

export type Ports = typeof BASE_PORTS;

/** Stacks with different offsets below 150 can run side by side. */
export function getPorts(offset: number): Ports {
  return {
    server: BASE_PORTS.server + offset,
    preview: BASE_PORTS.preview + offset,
    smtp: BASE_PORTS.smtp + offset,
    mail: BASE_PORTS.mail + offset,
    issuer: BASE_PORTS.issuer + offset,
  };
}

export function getLocalUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

export const PORTS = getPorts(PORT_OFFSET);
