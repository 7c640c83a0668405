import { boolean, type InferType, object, string, type StringSchema } from 'yup';
import type { DriverName } from '../../protocol/databases';
import { getBaseName, isPathSegment } from '../../protocol/paths';
import { DEFAULT_SSH_PORT } from '../../protocol/ssh';
import { isLoopbackHost } from '../credentials/token-host';

export const DRIVERS: Record<DriverName, { label: string; defaultPort: string }> = {
  mysql: { label: 'MySQL', defaultPort: '3306' },
  pgsql: { label: 'PostgreSQL', defaultPort: '5432' },
  sqlite: { label: 'SQLite', defaultPort: '' },
};

const MAX_PORT = 65535;

type TextSchema = StringSchema<string>;
const TEXT_SCHEMA = string().trim().defined();

function requireHost(schema: TextSchema): TextSchema {
  return schema.matches(/^[\w.-]+$/, 'Enter a host name or an IPv4 address.');
}

function requirePort(schema: TextSchema): TextSchema {
  const isPort = (text: string): boolean =>
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT;
  return schema.test('port', `Use 1–${MAX_PORT}.`, isPort);
}

function createServerField(addRule: (schema: TextSchema) => TextSchema): TextSchema {
  return TEXT_SCHEMA.when('driver', { is: 'sqlite', otherwise: addRule });
}

function createTunnelField(addRule: (schema: TextSchema) => TextSchema): TextSchema {
  return TEXT_SCHEMA.when(['driver', 'sshTunnel'], {
    is: (driver: DriverName, sshTunnel: boolean) => hasTunnel({ driver, sshTunnel }),
    then: addRule,
  });
}

export const CONNECTION_SCHEMA = object({
  driver: string<DriverName>().required(),
  host: createServerField(requireHost),
  port: createServerField(requirePort),
  username: createServerField((schema) => schema.required('Enter the user name.')),
  password: string().defined(),
  /** For SQLite, a path in the project. */
  database: TEXT_SCHEMA.when('driver', {
    is: 'sqlite',
    then: (schema) =>
      schema.test('path', 'Enter the path of a file in the project.', (path) =>
        path.split('/').every(isPathSegment),
      ),
    otherwise: (schema) => schema.required('Enter the database name.'),
  }),
  tlsMode: string<'automatic' | 'on' | 'off'>().required(),
  caCertificate: TEXT_SCHEMA,
  sshTunnel: boolean().required(),
  sshHost: createTunnelField(requireHost),
  sshPort: createTunnelField(requirePort),
  sshUsername: createTunnelField((schema) => schema.required('Enter the SSH user name.')),
  sshCredentialId: createTunnelField((schema) => schema.required('Choose an SSH key.')),
});

export type ConnectionValues = InferType<typeof CONNECTION_SCHEMA>;

export const DEFAULT_CONNECTION_VALUES: ConnectionValues = {
  driver: 'mysql',
  host: '',
  port: DRIVERS.mysql.defaultPort,
  username: '',
  password: '',
  database: '',
  tlsMode: 'automatic',
  caCertificate: '',
  sshTunnel: false,
  sshHost: '',
  sshPort: String(DEFAULT_SSH_PORT),
  sshUsername: '',
  sshCredentialId: '',
};

export function hasTunnel({ driver, sshTunnel }: { driver: DriverName; sshTunnel: boolean }): boolean {
  return driver !== 'sqlite' && sshTunnel;
}

/** Unless the user has chosen, TLS is off only on loopback and in a tunnel. */
export function isTlsEnabled(values: Pick<ConnectionValues, 'tlsMode' | 'host' | 'sshTunnel'>): boolean {
  const { tlsMode, host, sshTunnel } = values;
  return tlsMode === 'automatic' ? !sshTunnel && !isLoopbackHost(host.trim()) : tlsMode === 'on';
}

export function getDatabaseName({ driver, database }: Pick<ConnectionValues, 'driver' | 'database'>): string {
  return driver === 'sqlite' ? getBaseName(database) : database;
}

export function describeLocation(values: Omit<ConnectionValues, 'password'>): string {
  const { label } = DRIVERS[values.driver];
  if (values.driver === 'sqlite') return label;
  return `${label} · ${hasTunnel(values) ? `via ${values.sshHost}` : values.host}`;
}
