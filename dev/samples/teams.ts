import type { Position } from '@vilacopa/engine/model';
import { suggestShortName } from '@vilacopa/engine/squad';

const TEAM_NAMES = (
  'União da Vila,Águia Dourada,Real Morro Alto,Estrela do Norte,Ferroviário,Beira-Rio,Juventude Leste,Operário,' +
  'Pantera Negra,Garça Branca,Canarinho da Serra,Dragões do Cerrado,Fúria do Jardim,Inter da Baixada,' +
  'Leões da Ladeira,Maré Alta,Nacional do Brejo,Onze Unidos,Palmeirinha,Quilombo Novo,Raça Nordestina,' +
  'Sete de Setembro,Tigres do Asfalto,Vendaval,Xavantes do Sul,Zebra da Colina,Amigos do Bar,Botafoguinho,' +
  'Cruzeirinho,Expresso Verde,Guarani da Ponte,Horizonte Azul'
).split(',');

const TEAM_COLOURS = [
  '#e63946',
  '#f4b400',
  '#3a86ff',
  '#2a9d8f',
  '#9b5de5',
  '#00b4d8',
  '#fb8500',
  '#70b62c',
  '#111111',
  '#ffffff',
];

const NICKNAMES = (
  'Paredão,Nando,Zé Luiz,Betão,Miro,Léo,Dedé,Tico,Careca,Maestro,Foguete,Muralha,Bigode,Juninho,Gaúcho,Toninho,' +
  'Canhoto,Baixinho,Alemão,Ceará,Mineiro,Paulinho,Serginho,Tião,Vavá,Dudu,Cacá,Neném,Russo,Pingo,Faísca,' +
  'Magrão,Formiga,Tatu,Sabiá,Chiquinho,Marquinhos,Rafa,Gui,Biel,Wesley,Cleiton,Edinho,Nenê,Pipoca,Trator,' +
  'Cabeção,Fumaça,Bahia,Potiguar,Jajá,Didi,Luizão,Maninho,Nilsinho,Peixe,Quinho,Renatinho,Sorriso,Tuta,Valdo'
).split(',');

const POSITIONS_BY_SHIRT: Position[] = [
  'GK',
  'DF',
  'DF',
  'DF',
  'MF',
  'DF',
  'FW',
  'MF',
  'FW',
  'MF',
  'FW',
];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function buildSampleTeam(index: number) {
  const name = getCyclicItem(TEAM_NAMES, index);
  return {
    name,
    shortName: suggestShortName(name),
    colour: getCyclicItem(TEAM_COLOURS, index % TEAM_NAMES.length),
  };
}

export function buildSampleSquad(teamIndex: number, squadSize: number) {
  return Array.from({ length: squadSize }, (_, index) => ({
    name: getCyclicItem(NICKNAMES, teamIndex * squadSize + index),
    number: index + 1,
    position: getCyclicItem(POSITIONS_BY_SHIRT, index),
  }));
}
