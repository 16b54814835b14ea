import {manager} from '../logins';
import type {Weekly} from './Weekly';

export const shifts: Weekly[] = [
  {
    title: 'Pitch clean-up day',
    description:
      'Sweep, mend nets and repaint the lines. Gloves and lunch are on us.',
    venue: 'Old Town Futsal Ground',
    days: ['Sat'],
    time: '10:00',
    durationMin: 120,
    capacity: 12,
    club: 'Old Town Futsal',
  },
  {
    title: 'Rink set-up crew',
    description: 'Put up the boards and goals for the junior league.',
    venue: 'Lakeside Training Hall',
    days: ['Sat'],
    time: '08:30',
    durationMin: 60,
    capacity: 6,
    club: 'Lakeside FBC',
    regulars: [manager.name],
    weeksPlayed: 14,
  },
  {
    title: 'Help at kids’ basketball',
    description: 'Fetch balls, tie laces and cheer. The coaches do the rest.',
    venue: 'Boulevard Gym',
    days: ['Sat'],
    time: '09:00',
    durationMin: 120,
    capacity: 6,
    club: 'Logan Square Hoops',
  },
  {
    title: 'Youth meet timekeepers',
    description: 'We show you how to work the stopwatch and the results sheet.',
    venue: 'Bronzeville Oval',
    days: ['Thu'],
    time: '16:30',
    durationMin: 90,
    capacity: 8,
    club: 'Bronzeville Track Club',
  },
];
