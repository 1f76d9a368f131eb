import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/emulators/emulator-config';

/**
 * `reset` closes the connection before the server has the request, and `drop-response` after it has answered.
 * `stall` keeps the connection open and withholds the request.
 */
export type ProxyFault = 'reset' | 'drop-response' | 'stall';

const HTTP2_PREFACE = 'PRI * HTTP/2.0';
const HEADER_TERMINATOR = '\r\n\r\n';

/**
 * A loopback TCP proxy in front of the Firestore emulator. It applies faults to Firestore Lite's HTTP/1.1 requests.
 * The listeners' stream passes unchanged: in Node it is gRPC, which does not reconnect as a phone does.
 */
export class FaultProxy {
  selectFault: (requestText: string) => ProxyFault | null = () => null;
  faultCount = 0;
  private readonly server = createServer(client =>
    this.handleConnection(client),
  );
  private readonly sockets = new Set<Socket>();
  private readonly stalledRequests: Buffer[] = [];

  constructor(private readonly targetPort: number) {}

  /** Returns the port on which the proxy listens. */
  async start() {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  async stop() {
    this.sockets.forEach(socket => socket.destroy());
    await once(this.server.close(), 'close');
  }

  /** Hands each stalled request to the server, whether or not its sender still waits, and awaits the responses. */
  async deliverStalledRequests() {
    for (const request of this.stalledRequests.splice(0)) {
      const target = this.connectToTarget();
      target.write(request);
      await once(target, 'data');
    }
  }

  private handleConnection(client: Socket) {
    this.trackSocket(client);
    const target = this.connectToTarget();
    client.on('close', () => target.destroy());
    target.on('close', () => client.destroy());
    target.pipe(client);

    let request = Buffer.alloc(0);
    let isHttp2 = false;
    client.on('data', chunk => {
      request = Buffer.concat([request, chunk]);
      isHttp2 ||= request.indexOf(HTTP2_PREFACE) === 0;
      if (isHttp2) {
        target.write(request);
      } else if (isRequestComplete(request)) {
        this.forwardRequest(request, client, target);
      } else {
        return;
      }
      request = Buffer.alloc(0);
    });
  }

  private forwardRequest(request: Buffer, client: Socket, target: Socket) {
    const fault = this.selectFault(request.toString());
    this.faultCount += fault === null ? 0 : 1;
    switch (fault) {
      case 'reset':
        client.resetAndDestroy();
        break;
      case 'stall':
        this.stalledRequests.push(request);
        break;
      case 'drop-response':
        target.unpipe(client);
        target.once('data', () => client.resetAndDestroy()).resume();
        target.write(request);
        break;
      default:
        target.write(request);
    }
  }

  private connectToTarget() {
    return this.trackSocket(connect(this.targetPort, LOOPBACK_HOST));
  }

  private trackSocket(socket: Socket) {
    this.sockets.add(socket);
    // A reset raises an error on the socket, and its `close` event follows.
    return socket
      .on('error', () => {})
      .on('close', () => this.sockets.delete(socket));
  }
}

function isRequestComplete(request: Buffer) {
  const headerLength = request.indexOf(HEADER_TERMINATOR);
  if (headerLength < 0) {
    return false;
  }
  const header = request.subarray(0, headerLength).toString();
  const bodyLength = Number(/content-length: (\d+)/i.exec(header)?.[1] ?? 0);
  return request.length >= headerLength + HEADER_TERMINATOR.length + bodyLength;
}
