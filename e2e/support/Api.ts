import {randomUUID} from 'node:crypto';

import axios, {type AxiosInstance} from 'axios';

import {
  type CreateRestroomData,
  type Me,
  type Restroom,
  type TokenPair,
  createRestroom,
  getMe,
  listNearbyRestrooms,
} from '@/api/generated';
import {type Client, createClient} from '@/api/generated/client';
import type {Coordinates} from '@/services/LocationService';

import {USER_POSITION, getPositionAt} from '@test/builders';

export type Seed = 'none' | 'osm' | 'sample';

export interface TestUser extends Me {
  tokens: TokenPair;
  /** For the generated SDK; it throws on an error response. */
  client: Client;
}

interface UserOptions {
  email?: string;
  displayName?: string | null;
  points?: number;
  isModerator?: boolean;
}

/** Arranges and reads server state, through the API and the dev entry point's routes. */
export class Api {
  readonly guestClient: Client;
  private readonly devClient: AxiosInstance;
  private osmNodeCount = 0;

  constructor(readonly url: string) {
    this.guestClient = this.createClient();
    this.devClient = axios.create({baseURL: `${url}/dev`});
  }

  createClient(accessToken?: string): Client {
    return createClient({
      baseURL: this.url,
      headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
      throwOnError: true,
    });
  }

  async reset(seed: Seed): Promise<void> {
    await this.devClient.post('/reset', {seed});
  }

  createUser(options: UserOptions = {}): Promise<TestUser> {
    const name = `user_${randomUUID().slice(0, 8)}`;
    return this.signIn({
      email: `${name}@example.com`,
      displayName: name,
      ...options,
    });
  }

  /** Signs in to an account of the sample data, or creates the account. */
  async signIn(options: UserOptions & {email: string}): Promise<TestUser> {
    const {data: tokens} = await this.devClient.post<TokenPair>(
      '/sign-in',
      options,
    );
    const client = this.createClient(tokens.accessToken);
    const {data: me} = await getMe({client, throwOnError: true});
    return {...me, tokens, client};
  }

  /** Adds a community pin, by default 100 m north of the user and a new user's. */
  async createRestroom(
    fields: Partial<CreateRestroomData['body']> = {},
    owner?: TestUser,
  ) {
    const {client} = owner ?? (await this.createUser());
    const {data} = await createRestroom({
      client,
      body: {
        type: 'permanent',
        ...getPositionAt(100),
        allowDuplicate: true,
        ...fields,
      },
      throwOnError: true,
    });
    return data;
  }

  /** Adds an ownerless pin through the OpenStreetMap importer. */
  async importRestroom(
    {lat, lng}: Coordinates,
    tags: Record<string, string> = {},
  ): Promise<Restroom> {
    this.osmNodeCount += 1;
    await this.devClient.post('/import-osm', {
      elements: [
        {
          type: 'node',
          id: this.osmNodeCount,
          lat,
          lon: lng,
          tags: {amenity: 'toilets', ...tags},
        },
      ],
    });
    const [nearest] = await this.listRestrooms({lat, lng});
    return nearest;
  }

  /** Returns the restrooms within 50 km, nearest first. */
  async listRestrooms(center = USER_POSITION): Promise<Restroom[]> {
    const {data} = await listNearbyRestrooms({
      client: this.guestClient,
      query: {...center, radius: 50_000},
      throwOnError: true,
    });
    return data.items;
  }

  async getSignInCode(email: string): Promise<string> {
    const {data} = await this.devClient.get('/last-code', {params: {email}});
    return data.code;
  }
}
