import {manager, player} from '../logins';
import type {Weekly} from './Weekly';

export const homeGames: Weekly[] = [
  {
    title: 'Lakeside league game',
    description:
      'Three periods of top-flight floorball. Wear violet and join the stand behind the goal.',
    venue: 'Lakeside Arena',
    days: ['Sun'],
    time: '15:00',
    durationMin: 120,
    club: 'Lakeside FBC',
    regulars: [manager.name, player.name],
    signUps: 24,
    weeksPlayed: 3,
  },
  {
    title: 'Old Town league night',
    description: 'Our first team plays for a place in the city finals.',
    venue: 'Old Town Futsal Ground',
    days: ['Sun'],
    time: '18:00',
    durationMin: 90,
    club: 'Old Town Futsal',
  },
  {
    title: 'Hoops double-header',
    description: 'The women tip off first, and the men follow.',
    venue: 'Boulevard Gym',
    days: ['Fri'],
    time: '18:30',
    durationMin: 180,
    club: 'Logan Square Hoops',
  },
  {
    title: 'Belmont match night',
    description: 'Best of five sets. Drums are welcome.',
    venue: 'Belmont Volley Dome',
    days: ['Sat'],
    time: '17:00',
    durationMin: 120,
    club: 'Belmont Volley',
  },
  {
    title: 'Atlético en casa',
    description: 'League soccer, with tamales at half-time.',
    venue: 'Campo Dieciocho',
    days: ['Sun'],
    time: '12:00',
    durationMin: 105,
    club: 'Pilsen Atlético',
  },
];
