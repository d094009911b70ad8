import { Controller } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { Endpoint } from '../http/decorators';

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Endpoint('getHealth')
  async getHealth() {
    await this.database.runner.execute(sql`select 1`);
    return { status: 'ok', serverTime: new Date().toISOString() };
  }
}
