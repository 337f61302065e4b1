import type {TokenSource} from '@/api/addTokenInterceptors';
import type {Area, ClientMessage, ServerMessage} from '@/api/generated';
import {getBackoffDelayMs} from '@/api/getBackoffDelayMs';
import type {Services} from '@/services/Services';
import type {Unsubscribe} from '@/services/Unsubscribe';

interface Connection {
  socket: WebSocket;
  isOpen: boolean;
  accessToken: string | null;
  /** Set from a token renewal until the server accepts it, so renewals cannot loop. */
  isTokenRenewed: boolean;
}

/** Keeps one socket to `/events` open between `start` and `stop`. */
export class EventsClient {
  private readonly listeners = new Set<(message: ServerMessage) => void>();
  private connection: Connection | null = null;
  private userId: string | null = null;
  private areas: Area[] = [];
  private failureCount = 0;
  private hasMissedEvents = false;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Pick<Services, 'apiUrl' | 'createWebSocket'>,
    private readonly tokenSource: TokenSource,
  ) {}

  /** Connects as `userId`, or as a guest for null. */
  start(userId: string | null): void {
    this.userId = userId;
    this.failureCount = 0;
    this.connect();
  }

  stop(): void {
    clearTimeout(this.reconnectTimer);
    const socket = this.connection?.socket;
    this.connection = null;
    this.hasMissedEvents = true;
    socket?.close();
  }

  /** A reconnection is reported as `refreshNeeded`. */
  onMessage(listener: (message: ServerMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setAreas(areas: Area[]): void {
    this.areas = areas;
    this.send({type: 'subscribe', areas});
  }

  acknowledge(notificationId: string): void {
    this.send({type: 'acknowledge', notificationId});
  }

  private connect(): void {
    const url = `${this.services.apiUrl.replace(/^http/, 'ws')}/events`;
    const socket = this.services.createWebSocket(url);
    const connection = {
      socket,
      isOpen: false,
      accessToken: null,
      isTokenRenewed: false,
    };
    this.connection = connection;
    socket.onopen = () => this.handleOpen(connection);
    socket.onmessage = ({data}) => this.handleMessage(connection, data);
    socket.onclose = () => this.reconnectLater(connection);
  }

  private reconnectLater(connection: Connection): void {
    if (this.connection === connection) {
      this.stop();
      this.reconnectTimer = setTimeout(
        () => this.connect(),
        getBackoffDelayMs(++this.failureCount),
      );
    }
  }

  private handleOpen(connection: Connection): void {
    if (this.connection !== connection) {
      return;
    }
    connection.isOpen = true;
    this.setAreas(this.areas);
    if (this.userId === null) {
      this.failureCount = 0;
    } else {
      this.authenticate(
        connection,
        this.tokenSource.getAccessToken(this.userId),
      );
    }
    if (this.hasMissedEvents) {
      this.emit({type: 'refreshNeeded'});
    }
  }

  private handleMessage(connection: Connection, data: string): void {
    if (this.connection !== connection) {
      return;
    }
    const message = JSON.parse(data) as ServerMessage;
    if (message.type === 'authenticated') {
      connection.isTokenRenewed = false;
      this.failureCount = 0;
    } else if (message.type === 'authenticationFailed') {
      this.renewAuthentication(connection);
    } else {
      this.emit(message);
    }
  }

  private renewAuthentication(connection: Connection): void {
    const {accessToken, isTokenRenewed} = connection;
    if (this.userId === null || accessToken === null || isTokenRenewed) {
      this.reconnectLater(connection);
      return;
    }
    connection.isTokenRenewed = true;
    this.authenticate(
      connection,
      this.tokenSource.renewAccessToken(this.userId, accessToken),
    );
  }

  private async authenticate(
    connection: Connection,
    accessTokenPromise: Promise<string | null>,
  ): Promise<void> {
    try {
      const accessToken = await accessTokenPromise;
      if (accessToken !== null && this.connection === connection) {
        connection.accessToken = accessToken;
        this.send({type: 'authenticate', accessToken});
      }
    } catch {
      this.reconnectLater(connection);
    }
  }

  private send(message: ClientMessage): void {
    if (this.connection?.isOpen) {
      this.connection.socket.send(JSON.stringify(message));
    }
  }

  private emit(message: ServerMessage): void {
    this.listeners.forEach(listener => listener(message));
  }
}
