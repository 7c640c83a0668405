import { createStore } from 'zustand/vanilla';
import type { GitAuthor } from '../../protocol/git';
import type { AppDatabase } from '../database/app-database';

/** The name and email in the user's commits. Both are '' until the first commit asks for them. */
export class GitAuthorSetting {
  readonly store = createStore<GitAuthor>(() => ({ name: '', email: '' }));

  constructor(private readonly database: AppDatabase) {}

  async loadAuthor(): Promise<void> {
    const [author] = await this.database.query<GitAuthor>('SELECT name, email FROM gitAuthor');
    if (author) this.store.setState(author);
  }

  async saveAuthor({ name, email }: GitAuthor): Promise<void> {
    await this.database.execute({
      sql: 'INSERT OR REPLACE INTO gitAuthor (id, name, email) VALUES (1, ?, ?)',
      parameters: [name, email],
    });
    this.store.setState({ name, email });
  }
}
