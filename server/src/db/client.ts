import pg from 'pg';

export interface ClientOptions extends pg.ClientConfig {
  requireChannelBinding?: boolean;
}

interface Message {
  name: string;
  mechanisms?: string[];
}

const leadsToBinding = ({ name, mechanisms }: Message) =>
  mechanisms?.includes('SCRAM-SHA-256-PLUS') ??
  ['authenticationSASLContinue', 'error', 'notice'].includes(name);

/** The driver binds when it can, but would also log in without. This hears each message before it. */
function refuseUnboundLogin(connection: pg.Connection) {
  connection.on('message', function watch(message: Message) {
    // The driver checks this last proof itself.
    if (message.name === 'authenticationSASLFinal') connection.off('message', watch);
    else if (!leadsToBinding(message)) {
      connection.removeAllListeners('readyForQuery');
      connection.stream.destroy(new Error('The database offered a login without channel binding.'));
    }
  });
}

/** The driver's client, which also honours `channel_binding=require`. */
export class Client extends pg.Client {
  constructor(options?: ClientOptions) {
    super(options);
    if (options?.requireChannelBinding) refuseUnboundLogin(this.connection);
  }
}
