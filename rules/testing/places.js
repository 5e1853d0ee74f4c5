const METRES_PER_DEGREE = 111_195.08;

export const northOf = ({ lat, lon }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lon });
