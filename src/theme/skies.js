// The colours of the welcome banner's landscape at each part of the day. White text reads on every hill.

export const skies = {
    morning: {
        sky: ['#4F46E5', '#A78BFA', '#FDBA9B'],
        orb: '#FFF4D6',
        hills: ['#7C6BEA', '#4F46E5', '#3730A3'],
    },
    afternoon: {
        sky: ['#3B4BDB', '#5B8DF6', '#A5E3FB'],
        orb: '#FFFBEB',
        hills: ['#5672E8', '#4347D2', '#312E91'],
    },
    evening: {
        sky: ['#1B1850', '#4C36A8', '#E9799F'],
        orb: '#FFF1E0',
        hills: ['#51379F', '#33267E', '#1E1B57'],
    },
};

/** Darkens a photo under white text. */
export const shade = { solid: '#120F3D', soft: 'rgba(18, 15, 61, 0.62)' };
