// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/departures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the next departures from one or more stops */
        get: operations["listDepartures"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips/{tripId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one trip's stops with their scheduled and live times */
        get: operations["getTrip"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the stops, stations, streets, named places, addresses and postcodes of the region */
        get: operations["searchPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The one place that best names a point; none if the point is outside the region or far from any */
        get: operations["reversePlace"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/journeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Plans a journey by public transport or by bicycle */
        post: operations["planJourneys"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The region's stops, stations and Park & Ride sites, and the routes that serve them. Supports If-None-Match. */
        get: operations["listStops"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/region": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The region's name, data credits and the dates that its timetable covers */
        get: operations["getRegionSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timetables": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the whole region's timetable in compact form; supports If-None-Match */
        get: operations["getTimetables"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timetables/{routeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one route's trips for the next 60 days, with a time at each stop */
        get: operations["getRouteTrips"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/carclub": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Car club vehicles and the booking portal */
        get: operations["getCarClub"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ingest/car-club-vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replaces the whole list of car club vehicles */
        put: operations["replaceCarClubVehicles"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The latest 50 posts and every notice that has not ended, newest first */
        get: operations["listFeedPosts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ingest/feed-posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Publishes a post, or replaces the post with the same id */
        post: operations["saveFeedPost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ingest/feed-posts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraws a post */
        delete: operations["withdrawFeedPost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The council's contacts, in the order of contacts.csv */
        get: operations["listContacts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mail a one-time sign-in code */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a code for a session, creating the account on first use */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the caller's session */
        post: operations["revokeSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's profile */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        /** Delete the account, cancel its open bookings and anonymise its reports */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ct/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Register for community transport, or replace the registration */
        post: operations["saveRegistration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ct/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's bookings, latest trip first */
        get: operations["listBookings"];
        put?: never;
        /** Request a trip */
        post: operations["createBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ct/bookings/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a requested or confirmed booking */
        post: operations["cancelBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's reports, newest first */
        get: operations["listReports"];
        put?: never;
        /** Create a report. Officers receive it once its photos are stored. */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/open": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the categories that already have an open report at a stop */
        get: operations["listOpenReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store all of a report's photos */
        post: operations["uploadReportPhotos"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a photo of one of the caller's reports */
        get: operations["getReportPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ingest/trip-updates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace one source's live times with a GTFS-Realtime TripUpdates message */
        put: operations["replaceTripUpdates"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds while the process is running */
        get: operations["getLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds once a region is loaded; reports whether PostgreSQL is reachable */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        DepartureList: {
            /** @description Grouped by stop in request order, then by expected time. They continue onto later days. */
            departures: components["schemas"]["Departure"][];
        };
        Departure: {
            /** @description The requested stop. */
            stopId: string;
            tripId: string;
            /** Format: date */
            serviceDate: string;
            routeId: string;
            /** @description Empty for a route with no number, as most trains are. */
            routeNumber: string;
            routeColor?: string;
            /** @enum {string} */
            mode: "bus" | "train";
            /** @description Index of this call in the trip's stops. */
            stopPosition: number;
            platform?: string;
            destination: string;
            /** Format: date-time */
            scheduled: string;
            /**
             * Format: date-time
             * @description Present when isLive is true.
             */
            expected?: string;
            isLive: boolean;
            /** @description The trip is cancelled, or will not call at this stop. */
            isCancelled: boolean;
        };
        /** @description RFC 9457 problem details */
        Problem: {
            type: string;
            title: string;
            status: number;
            /** @description Stable identifier of the failure, such as "outside_region" */
            code: string;
            /** @description Technical description, not intended for travellers */
            detail: string;
            errors?: {
                field: string;
                code: string;
                detail: string;
            }[];
        };
        TripDetail: {
            tripId: string;
            /** Format: date */
            serviceDate: string;
            routeId: string;
            /** @description Empty for a route with no number, as most trains are. */
            routeNumber: string;
            routeColor?: string;
            /** @enum {string} */
            mode: "bus" | "train";
            operator: string;
            headsign: string;
            isCancelled: boolean;
            stops: components["schemas"]["TripStop"][];
        };
        TripStop: {
            stopId: string;
            name: string;
            /** Format: date-time */
            scheduledArrival: string;
            /** Format: date-time */
            scheduledDeparture: string;
            /** Format: date-time */
            expectedArrival?: string;
            /** Format: date-time */
            expectedDeparture?: string;
            isLive: boolean;
            isSkipped: boolean;
            canBoard: boolean;
            canAlight: boolean;
        };
        PlaceList: {
            places: components["schemas"]["PlaceResult"][];
        };
        PlaceResult: {
            /** @description Unique within the region. */
            id: string;
            kind: components["schemas"]["PlaceKind"];
            /**
             * @description Differs between stops of one name.
             * @example High Street (Stand A)
             */
            label: string;
            /**
             * @description What and where it is.
             * @example Bus stop · Maindee
             */
            description: string;
            lat: number;
            lon: number;
            /** @description The id in GET /stops of a stop, station or Park & Ride site. */
            stopId?: string;
        };
        /** @enum {string} */
        PlaceKind: "stop" | "station" | "parkride" | "locality" | "street" | "pointOfInterest" | "address" | "postcode";
        JourneyResponse: {
            /** @description Up to 6. They may be on another day when nothing more runs on the requested one. */
            options: components["schemas"]["JourneyOption"][];
            earlierCursor?: string;
            laterCursor?: string;
        };
        JourneyOption: {
            /** @description The same journey has the same id on every page. */
            id: string;
            durationMin: number;
            /** Format: date-time */
            departAt: string;
            /** Format: date-time */
            arriveAt: string;
            changes: number;
            /** @description Distance on foot; for a cycle route, the distance for which the bicycle is pushed. */
            walkM: number;
            distanceM?: number;
            /** @description Cycle only. Absent when the region has no elevation data. */
            climbM?: number;
            /** @description Cycle only: the profiles that give this route. */
            cycleProfiles?: components["schemas"]["CycleProfile"][];
            /** @description Cycle only. Absent when the region has no elevation data. */
            elevationProfile?: components["schemas"]["ElevationPoint"][];
            /** @description Cycle only. */
            roadMix?: {
                trafficFreeM: number;
                quietM: number;
                busyM: number;
            };
            legs: components["schemas"]["Leg"][];
        };
        /** @enum {string} */
        CycleProfile: "quickest" | "quietest" | "balanced";
        ElevationPoint: {
            distanceM: number;
            elevationM: number;
        };
        /** @description The fields from `routeId` on are present on bus and train legs only. */
        Leg: {
            /** @enum {string} */
            mode: "walk" | "bus" | "train" | "cycle";
            /** @description Absent for a route with no number, as most trains are. */
            routeNumber?: string;
            fromName: string;
            toName: string;
            fromStopId?: string;
            toStopId?: string;
            /** @description Tells apart stops of one name, such as "Stand C". */
            fromStopLabel?: string;
            toStopLabel?: string;
            /**
             * Format: date-time
             * @description Expected where live, otherwise scheduled.
             */
            start: string;
            /** Format: date-time */
            end: string;
            distanceM: number;
            /** @description [lat, lon] points. */
            polyline: [
                number,
                number
            ][];
            /** @description Some of the polyline joins stops directly and is not the real path. */
            isStraightLine: boolean;
            /** @description The `instruction` of each step. */
            instructions: string[];
            steps: components["schemas"]["Step"][];
            routeId?: string;
            /** @description The GTFS colour as #RRGGBB. */
            routeColor?: string;
            operator?: string;
            tripId?: string;
            /** Format: date */
            serviceDate?: string;
            headsign?: string;
            /** Format: date-time */
            scheduledStart?: string;
            /** Format: date-time */
            scheduledEnd?: string;
            /** @description The start or end of the leg is an expected time from live data. */
            isLive?: boolean;
            /** @description The vehicle of the previous leg continues as this trip: not a change. */
            staysAboard?: boolean;
            /** @description Step-free was requested, and the timetable does not confirm it for the trip or one of its two stops. */
            isAccessibilityUnconfirmed?: boolean;
            intermediateStops?: components["schemas"]["IntermediateStop"][];
        };
        Step: {
            maneuver: components["schemas"]["Maneuver"];
            instruction: string;
            streetName?: string;
            lat: number;
            lon: number;
            /** @description Index in the leg's polyline of the point where the manoeuvre happens. */
            polylineIndex: number;
            /** @description Distance from this step to the next. */
            distanceM: number;
        };
        /** @enum {string} */
        Maneuver: "depart" | "straight" | "slightLeft" | "left" | "sharpLeft" | "slightRight" | "right" | "sharpRight" | "uTurn" | "roundabout" | "steps" | "dismount" | "remount" | "arrive" | "board" | "stayAboard" | "alight";
        IntermediateStop: {
            stopId: string;
            name: string;
            lat: number;
            lon: number;
            polylineIndex: number;
            /**
             * Format: date-time
             * @description Departure time: expected where live, otherwise scheduled.
             */
            time: string;
        };
        JourneyRequest: {
            /** @enum {string} */
            mode: "transit" | "cycle";
            from: components["schemas"]["JourneyPoint"];
            to: components["schemas"]["JourneyPoint"];
            /**
             * Format: date-time
             * @description From 1 hour ago to 60 days ahead. The default is now.
             */
            when?: string;
            /**
             * @default depart
             * @enum {string}
             */
            whenType?: "depart" | "arrive";
            /**
             * @description Cycle only: the profile of the first option.
             * @default balanced
             * @enum {string}
             */
            cycleProfile?: "quickest" | "quietest" | "balanced";
            /**
             * @description Transit only: no steps, and no stop or trip marked inaccessible.
             * @default false
             */
            stepFree?: boolean;
            /**
             * @description Transit only.
             * @default normal
             * @enum {string}
             */
            walkingPace?: "normal" | "slow";
            /** @description Transit only: `earlierCursor` or `laterCursor` of a response to an otherwise equal request. */
            cursor?: string;
        };
        JourneyPoint: {
            label: string;
            lat: number;
            lon: number;
            /** @description The journey starts or ends at this stop. */
            stopId?: string;
        };
        StopList: {
            stops: components["schemas"]["Stop"][];
            routes: components["schemas"]["RouteSummary"][];
        };
        Stop: {
            /** @description The GTFS stop_id, or `parkride:<id>` for a Park & Ride site. */
            id: string;
            /** @description The code on the stop flag. Empty if none; not unique. */
            code: string;
            name: string;
            lat: number;
            lon: number;
            /** @enum {string} */
            type: "bus" | "station" | "parkride";
            routeIds: string[];
            /** @description The GTFS stops whose departures belong to this stop: its own id, a station's platforms, or the stops that serve a Park & Ride site. */
            boardingStopIds: string[];
            /** @example Stand A */
            indicator?: string;
            /** @enum {string} */
            bearing?: "N" | "NE" | "E" | "SE" | "S" | "SW" | "W" | "NW";
            street?: string;
            locality?: string;
            /**
             * @description Differs between neighbouring stops of the same name.
             * @example towards Maindee
             */
            directionLabel?: string;
            /** @description Stations only. */
            facilities?: components["schemas"]["StationFacility"][];
            parkRide?: components["schemas"]["ParkRide"];
        };
        StationFacility: {
            stopId: string;
            kind: components["schemas"]["FacilityKind"];
            note?: string;
        };
        /** @enum {string} */
        FacilityKind: "toilets" | "stepFree" | "parking" | "cycleStorage" | "ticketOffice" | "waitingRoom";
        /** @description An unknown value is omitted. */
        ParkRide: {
            stopId: string;
            spaces?: number;
            hours?: string;
            routeIds: string[];
        };
        RouteSummary: {
            id: string;
            /** @description Empty if the route has no number, as is usual for trains. */
            number: string;
            /** @description The long name. Empty if the route has none. */
            name: string;
            operator: string;
            /** @enum {string} */
            mode: "bus" | "train";
            /**
             * @description The GTFS colour.
             * @example #2F6B45
             */
            color?: string;
        };
        RegionSummary: {
            name: string;
            councilName: string;
            center: {
                lat: number;
                lon: number;
            };
            attributions: string[];
            /** Format: date */
            timetableStartDate: string;
            /** Format: date */
            timetableEndDate: string;
        };
        Timetables: {
            calendar: components["schemas"]["TimetableCalendar"];
            routes: components["schemas"]["RouteTimetable"][];
        };
        TimetableCalendar: {
            /** Format: date */
            firstDate: string;
            /** @description For each date from firstDate, the epoch seconds that its times count from. */
            origins: number[];
            /** @description For each service, one character per date from firstDate: 1 if it runs. Trailing zeros are omitted. */
            services: string[];
        };
        RouteTimetable: {
            id: string;
            /** @description Empty if the route has no number, as is usual for trains. */
            number: string;
            /** @description The long name. Empty if the route has none. */
            name: string;
            operator: string;
            /** @enum {string} */
            mode: "bus" | "train";
            /**
             * @description The GTFS colour.
             * @example #2F6B45
             */
            color?: string;
            directions: string[];
            stops: {
                id: string;
                name: string;
                platform?: string;
            }[];
            patterns: components["schemas"]["TimetablePattern"][];
        };
        TimetablePattern: {
            /** @description Index in the route's directions. */
            directionIndex: number;
            /** @description Indexes in the route's stops, in calling order. */
            stopIndexes: number[];
            noPickupPositions: number[];
            noDropOffPositions: number[];
            /** @description By stop position; empty where the trip's headsign applies. */
            stopHeadsigns?: string[];
            timings: components["schemas"]["Timing"][];
            trips: components["schemas"]["PatternTrip"][];
        };
        Timing: {
            /** @description Seconds after the trip's startTime, by stop position. */
            departureOffsets: number[];
            /** @description Absent when equal to departureOffsets. */
            arrivalOffsets?: number[];
        };
        PatternTrip: {
            id: string;
            headsign: string;
            /** @description Seconds from the service date's origin; may exceed 24 hours. */
            startTime: number;
            timingIndex: number;
            /** @description Index in calendar.services. */
            serviceIndex: number;
        };
        RouteTrips: {
            route: components["schemas"]["Route"];
            trips: components["schemas"]["TimetableTrip"][];
        };
        Route: {
            id: string;
            /** @description Empty if the route has no number, as is usual for trains. */
            number: string;
            /** @description The long name. Empty if the route has none. */
            name: string;
            operator: string;
            /** @enum {string} */
            mode: "bus" | "train";
            /**
             * @description The GTFS colour.
             * @example #2F6B45
             */
            color?: string;
            directions: string[];
        };
        TimetableTrip: {
            routeId: string;
            direction: string;
            /** @enum {string} */
            dayType: "weekday" | "saturday" | "sunday";
            /** @description The dates of this day type on which the trip runs. */
            dates: string[];
            times: {
                stopId: string;
                /** @description HH:mm */
                time: string;
            }[];
        };
        CarClub: {
            vehicles: components["schemas"]["CarClubVehicle"][];
            /** @description The operator's booking portal; present whenever there are vehicles */
            bookingUrl?: string;
            /** Format: date-time */
            updatedAt: string;
        };
        CarClubVehicle: {
            id: string;
            model: string;
            bayName: string;
            lat: number;
            lon: number;
            available: boolean;
        };
        FeedPost: {
            id: string;
            text: string;
            /** Format: date-time */
            postedAt: string;
            /** @description Empty when the post has no link */
            url: string;
            /** @description Routes are named by number because their ids change between imports */
            routeNumbers: string[];
            /** @description With routeNumbers, the notice applies only to those routes at these stops */
            stopIds: string[];
            /**
             * Format: date-time
             * @description When the notice starts to apply; absent means at once
             */
            startsAt?: string;
            /**
             * Format: date-time
             * @description When the notice stops applying; absent means until it is withdrawn
             */
            endsAt?: string;
        };
        FeedPostInput: {
            /** @description The sender's own id. Sending it again replaces the post. */
            id?: string;
            text: string;
            /**
             * Format: date-time
             * @description Defaults to the time of receipt; a future post is held until then
             */
            postedAt?: string;
            url?: string;
            routeNumbers?: string[];
            stopIds?: string[];
            /**
             * Format: date-time
             * @description When the notice starts to apply; absent means at once
             */
            startsAt?: string;
            /**
             * Format: date-time
             * @description When the notice stops applying; absent means until it is withdrawn
             */
            endsAt?: string;
        };
        Contact: {
            id: string;
            group: string;
            name: string;
            phone?: string;
            email?: string;
            hours?: string;
        };
        CodeRequest: {
            /**
             * Format: email
             * @description Case and surrounding spaces are ignored
             */
            email: string;
        };
        Session: {
            /** @description Opaque bearer token */
            token: string;
            profile: components["schemas"]["UserProfile"];
        };
        /** @description Name, phone and addresses are present when ctRegistered is true. */
        UserProfile: {
            /** Format: uuid */
            userId: string;
            email: string;
            ctRegistered: boolean;
            name?: string;
            /** @description E.164 */
            phone?: string;
            homeAddress?: string;
            workAddress?: string;
            mobilityNeeds?: string;
            /** Format: date-time */
            createdAt: string;
        };
        CodeVerification: {
            /**
             * Format: email
             * @description Case and surrounding spaces are ignored
             */
            email: string;
            code: string;
        };
        Registration: {
            name: string;
            /** @description A UK number in any usual format. It is stored as E.164. */
            phone: string;
            homeAddress: string;
            workAddress: string;
            mobilityNeeds?: string;
        };
        BookingList: {
            bookings: components["schemas"]["Booking"][];
        };
        Booking: {
            /** Format: date */
            date: string;
            /**
             * Format: time
             * @description HH:mm, Europe/London
             */
            outboundTime: string;
            /**
             * Format: time
             * @description HH:mm, Europe/London
             */
            returnTime?: string;
            pickup: components["schemas"]["BookingPlace"];
            dropoff: components["schemas"]["BookingPlace"];
            passengers: number;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            status: components["schemas"]["BookingStatus"];
            /** @description The officer's note on the current status */
            note?: string;
            /**
             * Format: date-time
             * @description Cancellation is refused from this instant
             */
            cancelBy: string;
            /** Format: date-time */
            createdAt: string;
        };
        BookingPlace: {
            label: string;
            lat: number;
            lon: number;
        };
        /** @enum {string} */
        BookingStatus: "requested" | "confirmed" | "declined" | "cancelled" | "completed";
        BookingRequest: {
            /** Format: date */
            date: string;
            /**
             * Format: time
             * @description HH:mm, Europe/London
             */
            outboundTime: string;
            /**
             * Format: time
             * @description HH:mm, Europe/London
             */
            returnTime?: string;
            pickup: components["schemas"]["BookingPlace"];
            dropoff: components["schemas"]["BookingPlace"];
            passengers: number;
            /**
             * Format: uuid
             * @description Generated by the client, so that a repeated request makes one booking
             */
            id?: string;
        };
        ReportList: {
            reports: components["schemas"]["Report"][];
        };
        Report: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            stopId: string;
            stopName: string;
            lat: number;
            lon: number;
            category: components["schemas"]["ReportCategory"];
            description: string;
            /** @description Paths on this server. Each requires the reporter's token. */
            photoUrls: string[];
            status: components["schemas"]["ReportStatus"];
            /** @description Oldest first */
            history: {
                status: components["schemas"]["ReportStatus"];
                /** Format: date-time */
                changedAt: string;
                note?: string;
            }[];
            /** @description True until the photos are stored */
            pendingUpload: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        ReportCategory: "vandalism" | "shelter" | "sign" | "lighting" | "timetableCase" | "other";
        /** @enum {string} */
        ReportStatus: "submitted" | "acknowledged" | "scheduled" | "resolved" | "rejected";
        ReportRequest: {
            /**
             * Format: uuid
             * @description Generated by the client, so that a repeated request makes one report
             */
            id?: string;
            stopId: string;
            category: components["schemas"]["ReportCategory"];
            description: string;
        };
        OpenReportList: {
            reports: components["schemas"]["OpenReport"][];
        };
        /** @description Has nothing of the reporter, the text or the photos. */
        OpenReport: {
            category: components["schemas"]["ReportCategory"];
            status: components["schemas"]["ReportStatus"];
            /** Format: date */
            reportedOn: string;
        };
        PhotoUrlList: {
            /** @description Paths on this server. Each requires the reporter's token. */
            photoUrls: string[];
        };
        IngestSummary: {
            matchedTripCount: number;
            unmatchedTripCount: number;
            /** @description Matched trips that are ignored because their update is over 5 minutes old. */
            staleTripCount: number;
            /** @description The first 100. */
            unmatchedTrips: {
                entityId: string;
                tripId?: string;
                reason: components["schemas"]["UnmatchedReason"];
            }[];
        };
        /** @enum {string} */
        UnmatchedReason: "added_trip" | "unknown_trip" | "not_running" | "ambiguous_trip" | "unknown_stop" | "implausible_time";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    listDepartures: {
        parameters: {
            query: {
                stopId: string[];
                /** @description Defaults to one minute before now. */
                startTime?: string;
                /** @description Departures per stop. Defaults to 5. */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DepartureList"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getTrip: {
        parameters: {
            query: {
                serviceDate: string;
            };
            header?: never;
            path: {
                tripId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripDetail"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    searchPlaces: {
        parameters: {
            query: {
                q: string;
                /** @description With `lon`, the point near which results rank higher. The default is the centre of the region. */
                lat?: number;
                lon?: number;
                /** @description The default is 10. */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceList"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reversePlace: {
        parameters: {
            query: {
                lat: number;
                lon: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceList"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    planJourneys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JourneyRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JourneyResponse"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listStops: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StopList"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getRegionSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegionSummary"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getTimetables: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Timetables"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getRouteTrips: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                routeId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RouteTrips"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getCarClub: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CarClub"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    replaceCarClubVehicles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    vehicles: components["schemas"]["CarClubVehicle"][];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        storedCount: number;
                        outsideRegionIds: string[];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listFeedPosts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        posts: components["schemas"]["FeedPost"][];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    saveFeedPost: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FeedPostInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedPost"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    withdrawFeedPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listContacts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        contacts: components["schemas"]["Contact"][];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    saveRegistration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Registration"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listBookings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingList"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createBooking: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BookingRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancelBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listReports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportList"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listOpenReports: {
        parameters: {
            query: {
                stopId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpenReportList"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    uploadReportPhotos: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    photos: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoUrlList"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getReportPhoto: {
        parameters: {
            query?: {
                size?: "full" | "thumbnail";
            };
            header?: never;
            path: {
                id: string;
                photoId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    replaceTripUpdates: {
        parameters: {
            query?: {
                /** @description Name of the GTFS file, without .zip, whose ids the message uses. Each key and feed is one source. */
                feed?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-protobuf": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IngestSummary"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        status: string;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        status: string;
                        regionVersion: string;
                        isDatabaseReachable: boolean;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
}
