/**
 * The headings of each field, separated by spaces, in lower case and without punctuation. Where a
 * file has two headings of one field, the one listed first is used.
 */
export const HEADINGS_BY_CATEGORY = {
  flight: {
    date: 'date flightdate dateofflight pilotlogdate mccdate flightflightdate departuredate depdate dateflown logdate datetime',
    registration:
      'registration reg regn rego regno aircraftreg aircraftregn aircraftregistration acreg acregn acregistration tailnumber aircrafttailnumber tailno tail aircraftid aircraftaircraftid aircraftident ident callsign',
    aircraftType:
      'aircrafttype actype typecode icaomodel aircrafttypetype typeofaircraft type aircraftmodel acmodel makemodelvariant makemodel makeandmodel model',
    aircraftClass:
      'class aircraftclass categoryclass equiptype equipmenttype enginetype turbine acissim issimulator acclass acspse acspme acsea actmg acglider acultralight acengtype aircrafttypeselectedaircraftclass aircrafttypeselectedenginetype',
    departure:
      'from departureplace departureairfield departureairport departureaerodrome placeofdeparture depplace depairport depairfield afdep flightfrom fromicao adep origin',
    arrival:
      'arrivalplace arrivalairfield arrivalairport arrivalaerodrome placeofarrival arrplace arrairport arrairfield afarr flightto toicao ades destination dest',
    route: 'route flightroute fromto journey routeofflight via',
    remarks:
      'remarks remark comments comment notes note personalnote pilotcomments instructorcomments flightremarks remarksandendorsements remarksendorsements details detailsofflight description exercise exercises ex lesson instructiontraining',
  },
  duration: {
    total:
      'totaltime totalflighttime totaltimeofflight timetotal totalduration flighttotaltime blocktime block durationblock blockhours duration flighttime flttime flightduration flyingtime total totalhours totalhrs flighthours hoursflown hours hrs time',
    minutes: 'blockminutes totalminutes flightminutes minutes mins min',
    p1: 'p1time pictime timepic picduration durationpic flightpic p1hours pichours p1pic picp1',
    solo: 'solo solotime soloduration flightsolo',
    p1s: 'p1s p1us picus p1stime picustime timepicus durationpicus flightp1us spic',
    put: 'put dual dualreceived dualrcvd dualtime puttime timedual dualreceivedduration durationdual flightdualreceived dualhours puthours dualput putdual dualorp2 dualp2 p2put',
    p2: 'sic p2time sictime copilottime timesic timecopilot sicduration durationsic flightsic copi',
    instructor:
      'dualgiven instructortime timeinstructor dualgivenduration durationinstructor durationfi flightdualgiven instructing',
    examiner: 'timeexaminer examinertime evaluatorduration durationexaminer',
    dayP1: 'dayp1 p1day daypic picday dayincommand incommandday',
    dayPut: 'dayput putday daydual dualday daydualorp2 daydualp2',
    nightP1: 'nightp1 p1night nightpic picnight nightincommand incommandnight',
    nightPut: 'nightput putnight nightdual dualnight nightdualorp2 nightdualp2',
    day: 'daytime dayhours dayflying',
    night:
      'nighttime timenight night nightduration durationnight flightnight nighthours nightflying',
    ifr: 'ifr ifrtime timeifr durationifr flightifr',
    instrument:
      'instrument instrumenttime instrumentflying if actualinstrument actualinst actualinstrumentduration flightactualinstrument timeactual actualinstrumenttime durationifractual imc',
    simulatedInstrument:
      'simulatedinstrument siminst simulatedinstrumentduration flightsimulatedinstrument timehood simulatedinstrumenttime durationifrsimulated hood',
    simulator:
      'simulator sim simtime simulatortime simulatedflight groundsimulator simulatorduration durationsimulator flightsimulator timetotalsim simtraineetime fstd fstdtime fstdtotaltime fstdsessiontotaltime totaltimeofsession',
    groundTraining: 'groundtraining ground groundschool groundinstructionduration flightground',
  },
  clockTime: {
    offBlocks:
      'offblocks offblock offblocktime offblockstime blocksoff blockoff brakesoff brakeoff brakesofftime chocksoff offchocks chocksaway timeout out blockout blockouttime departuretime deptime timedep timeofdeparture flightactualdeparturetime timeblockstart starttime enginestart',
    onBlocks:
      'onblocks onblock onblocktime onblockstime blockson blockon brakeson brakeon brakesontime chockson onchocks timein in blockin blockintime arrivaltime arrtime timearr timeofarrival flightactualarrivaltime timeblockend parkingtime endtime finishtime engineend enginestop shutdown',
    takeoff:
      'takeofftime timetakeoff timeoff timeto totime flighttakeofftime flightstart wheelsoff',
    landing:
      'landingtime timelanding timeon timeldg ldgtime flightlandingtime flightend wheelson touchdown',
  },
  count: {
    landings:
      'landings alllandings totallandings ldgs lndgs lndg noldgs nooflandings numberoflandings nolandings landingcount toldg toldgs takeoffslandings takeoffsandlandings',
    dayLandings:
      'daylandings landingsday dayldg dayldgs ldgday ldgsday daylanding landingday daylandingsfullstop fsdaylandings flightdaylandings landingfullstopday',
    nightLandings:
      'nightlandings landingsnight nightldg nightldgs ldgnight ldgsnight nightlanding landingnight nightlandingsfullstop fsnightlandings flightnightlandings landingfullstopnight',
    takeoffs: 'takeoffs tos totaltakeoffs nooftakeoffs',
    dayTakeoffs: 'daytakeoffs takeoffsday dayto today flightdaytakeoffs takeoffday',
    nightTakeoffs: 'nighttakeoffs takeoffsnight nightto tonight flightnighttakeoffs takeoffnight',
  },
  crew: {
    capacity:
      'capacity holdersoperatingcapacity operatingcapacity holderscapacity opcapacity hoc role pilotfunction function',
    captain:
      'captain capt captainsname captainname picname namepic nameofpic namespic p1name nameofpilotincommand picp1crew flightselectedcrewpic pilot1name pilotname1 commander',
    instructorName:
      'instructorname instructorsname nameinstructor cfiname flightselectedcrewinstructor',
    crew: 'person1 person2 person3 person4 person5 person6',
  },
  cost: {
    aircraftCostGbp:
      'aircraftcost hirecost aircrafthire hire rental cost costs flightcost price charge amount paid',
    instructionCostGbp: 'instructioncost instructorcost instructorfee instructionfee tuition',
    landingFeesGbp: 'landingfees landingfee ldgfee ldgfees landingcost landingscost ldgcost',
    fuelCostGbp: 'fuelcost',
    otherCostGbp: 'othercosts othercost extras expenses',
    passengerContributionGbp: 'passengerspaid passengercontribution costshare',
    totalCost: 'totalcost totalcosts totalpaid totalprice',
    hourlyRateGbp: 'hourlyrate rate rateperhour costperhour costhr costhour hirerate',
    instructionRateGbp: 'instructionrate instructorrate',
    rateBasis: 'chargedby',
    meterStart: 'meterstart tachostart tachstart tachout tachoout starttacho',
    meterEnd: 'meterend tachoend tachend tachin tachoin endtacho tachostop',
    hobbsStart: 'hobbsstart hobbsout starthobbs',
    hobbsEnd: 'hobbsend hobbsin endhobbs hobbsstop',
  },
  other: {
    trainingMark: 'trainingortest',
    simulatorType: 'simtype simulatortype fstdtype fstdsessiontype',
    isBroughtForward: 'isprevexp ispreviousexperience',
  },
};

export const FIELD_HEADINGS = {
  ...HEADINGS_BY_CATEGORY.flight,
  ...HEADINGS_BY_CATEGORY.duration,
  ...HEADINGS_BY_CATEGORY.clockTime,
  ...HEADINGS_BY_CATEGORY.count,
  ...HEADINGS_BY_CATEGORY.crew,
  ...HEADINGS_BY_CATEGORY.cost,
  ...HEADINGS_BY_CATEGORY.other,
};

export type FieldCategory = keyof typeof HEADINGS_BY_CATEGORY;
export type ImportField = keyof typeof FIELD_HEADINGS;

export const IMPORT_FIELDS = Object.keys(FIELD_HEADINGS) as ImportField[];

/** The fields that combine several columns. Every other field reads one. */
export const REPEATABLE_FIELDS: ImportField[] = ['remarks', 'crew', 'aircraftClass'];

const AMOUNT = /[£\uFFFD]/;
const CLOCK_TIME = /\d[:.]\d\d|^\d\d?[.,][0-5]\d?$|^\d{3,4}\s*[a-z]?$/i;
const COUNT = /^\d{1,2}([.,]0+)?$/;
const NAME = /^(?!(yes|no|true|false)$)[^\d]{2}/i;
const REGISTRATION = /^([a-z0-9]{1,2}-[a-z]{3,4}|g ?[a-z]{4}|n\d[a-z\d]{1,4})$/i;
const SHORT_DURATION = /^(0?[0-4]([:.,].*)?|\d\d)$/;
const ANY_VALUE = /./;

/** Headings whose field depends on the values: the first pattern that most of them match. */
export const AMBIGUOUS_HEADINGS: Record<string, Partial<Record<ImportField, RegExp>>> = {
  to: { takeoffs: COUNT, takeoff: CLOCK_TIME, arrival: ANY_VALUE },
  'departure dep depart departed start': { offBlocks: CLOCK_TIME, departure: NAME },
  'arrival arr arrive arrived end finish stop': { onBlocks: CLOCK_TIME, arrival: NAME },
  off: { offBlocks: CLOCK_TIME },
  on: { onBlocks: CLOCK_TIME },
  takeoff: { takeoffs: COUNT, takeoff: CLOCK_TIME, departure: NAME },
  'landing ldg land landed': { landings: COUNT, landingFeesGbp: AMOUNT, landing: CLOCK_TIME },
  airborne: { total: SHORT_DURATION, takeoff: CLOCK_TIME },
  'p1 pic incommand pilotincommand 1stpilot': { captain: NAME, p1: ANY_VALUE },
  'p2 copilot': { p2: /^\d/ },
  'instructor fi cfi': { instructionCostGbp: AMOUNT, instructorName: NAME, instructor: ANY_VALUE },
  examiner: { examiner: /^\d/ },
  day: { day: /^\d?\d?[:.,]\d\d?$/ },
  pilot: { captain: NAME },
  'aircraft ac plane aeroplane': { registration: REGISTRATION, aircraftType: ANY_VALUE },
  instruction: { instructionCostGbp: AMOUNT, remarks: NAME },
  fuel: { fuelCostGbp: AMOUNT },
  total: { totalCost: AMOUNT, total: ANY_VALUE },
};
