import { buildEndpointPath } from '@vilacopa/contract/client';
import type { Language } from '@vilacopa/contract/errors';
import {
  CHAMPIONSHIP_STATUS_LABELS,
  MATCH_STATUS_LABELS,
  TAGLINE,
} from '@vilacopa/contract/labels';
import { getPodium } from '@vilacopa/engine/bracket';
import type { Competition, Match } from '@vilacopa/engine/model';
import { findTeam, getTeam } from '@vilacopa/engine/view';
import escapeHtml from 'escape-html';

interface LinkPreview {
  title: string;
  description: string;
  liveScores: string[];
  code?: string;
}

function describeScore(competition: Competition, match: Match): string {
  const score = match.status === 'scheduled' ? '×' : `${match.homeGoals} × ${match.awayGoals}`;
  return `${getTeam(competition, match.homeTeamId).name} ${score} ${getTeam(competition, match.awayTeamId).name}`;
}

export function describeLink(
  competition: Competition | null,
  matchId: string | undefined,
  language: Language,
): LinkPreview {
  if (!competition) return { title: 'Vilacopa', description: TAGLINE[language], liveScores: [] };
  const { code, name, city, status, matches } = competition;

  const match = matches.find(({ id }) => id === matchId);
  if (match?.homeTeamId && match.awayTeamId) {
    return {
      code,
      title: describeScore(competition, match),
      description: `${MATCH_STATUS_LABELS[language][match.status]} · ${name}`,
      liveScores: [],
    };
  }

  const champion = findTeam(competition, getPodium(matches).championId);
  return {
    code,
    title: name,
    description: [
      CHAMPIONSHIP_STATUS_LABELS[language][status],
      champion && `🏆 ${champion.name}`,
      city,
    ]
      .filter(Boolean)
      .join(' · '),
    liveScores: matches
      .filter((other) => other.status === 'in_progress')
      .map((liveMatch) => describeScore(competition, liveMatch)),
  };
}

/** The Open Graph tags that chat apps read, and a prefetch of the view that the app will request. */
function renderHeadTags({ title, description, code }: LinkPreview, publicUrl: string): string {
  const properties = {
    'og:site_name': 'Vilacopa',
    'og:type': 'website',
    'og:title': title,
    'og:description': description,
    'og:image': `${publicUrl}/link-preview.png`,
  };
  return [
    `<title>${escapeHtml(title)}</title>`,
    `<meta name="description" content="${escapeHtml(description)}">`,
    ...Object.entries(properties).map(
      ([property, content]) => `<meta property="${property}" content="${escapeHtml(content)}">`,
    ),
    code
      ? `<link rel="prefetch" href="${buildEndpointPath('getChampionshipView', { params: { code } })}">`
      : '',
  ].join('\n');
}

/** Displayed while the script downloads; the app replaces it. */
function renderPlaceholder({ title, description, liveScores }: LinkPreview): string {
  const scores = liveScores.map((score) => `<h2>${escapeHtml(score)}</h2>`).join('');
  return `<main id="placeholder"><h1>${escapeHtml(title)}</h1><p>${escapeHtml(description)}</p>${scores}<progress></progress></main>`;
}

export function insertLinkPreview(html: string, preview: LinkPreview, publicUrl: string): string {
  // Replacer functions, because a replacement string would expand `$&` in a championship's name.
  return html
    .replace(/<title>.*?<\/title>/, () => renderHeadTags(preview, publicUrl))
    .replace('<div id="root">', (rootTag) => rootTag + renderPlaceholder(preview));
}
