import { dedent } from '../../support/region-directory.js';

/** Valid spreadsheets for the region of `writeRegionDirectory`. */
export const SPREADSHEETS = {
  'car-club.csv': dedent(`
    id,model,bay_name,lat,lon,available
    car1,Citroën C3,Market Square,52.001,-1.501,Yes
    car2,Kia Niro,Library,52.011,-1.499,No`),
  'contacts.csv': dedent(`
    group,name,phone,email,hours
    Travel,Bus passes,01632 960001,passes@council.example,Weekdays
    Highways,Street lighting,,lights@council.example,`),
  'park-and-ride.csv': dedent(`
    id,name,lat,lon,spaces,hours,stop_ids
    north,North Park & Ride,52.021,-1.501,1200,Daily,B C
    south,South Park & Ride,52.001,-1.501,,,`),
  'station-facilities.csv': dedent(`
    stop_id,toilets,toilets_note,step_free,parking
    STN,Yes,Platform 1,Yes,No`),
  'naptan-stops.csv': dedent(`
    ATCOCode,CommonName,Street,Indicator,Bearing,LocalityName
    A,Market,High Street,Stand C,N,Old Town
    B,Library,High Street,opp,N,Midfield
    B2,Library,High Street,o/s 12,S,Midfield
    C,Hospital,---,,,Northend`),
};
